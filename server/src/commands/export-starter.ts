import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { buildStarterSet } from '../airspace/starter-set';
import { parseConfig } from '../config';
import { openServerContext } from '../server-context';
import { parseBounds } from './parse-bounds';
import { resolveUserPath, runCommand } from './run-command';

const USAGE = 'Usage: npm run export:starter -- --bounds=WEST,SOUTH,EAST,NORTH --output FILE';

runCommand(async () => {
  const { values } = parseArgs({
    options: { bounds: { type: 'string' }, output: { type: 'string' } },
  });
  if (values.bounds === undefined || values.output === undefined) throw new Error(USAGE);
  const bounds = parseBounds('--bounds', values.bounds);

  const { database, pool } = await openServerContext(parseConfig(process.env));
  const starterSet = await buildStarterSet(database, bounds).finally(() => pool.end());
  const json = JSON.stringify(starterSet);
  await writeFile(resolveUserPath(values.output), json);

  const { cycle, packages } = starterSet.catalog;
  const sizeKb = Math.round(Buffer.byteLength(json) / 1_000);
  console.log(
    `Wrote ${packages.length} cells of cycle ${cycle.id} (${sizeKb} kB) to ${values.output}`,
  );
});

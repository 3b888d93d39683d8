import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { resolveUserPath, runCommand } from '../../../scripts/command';
import { parseRecording } from './parse-recording';
import { replayRecording } from './replay-recording';

runCommand(async () => {
  const [filePath, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (filePath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run replay -- FILE');
  }
  const events = parseRecording(await readFile(resolveUserPath(filePath), 'utf8'));
  for (const summary of replayRecording(events)) console.log(JSON.stringify(summary));
});

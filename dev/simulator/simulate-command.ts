import { parseArgs } from 'node:util';

import { number, object, string } from 'yup';

import { runCommand } from '../../scripts/command';
import { SCENARIO_NAMES, SCENARIOS } from './scenarios';
import { DEFAULT_ORIGIN } from './scenarios/scenario';
import { startUdpSender } from './udp-sender';

const numberOption = number().typeError('${path} must be a number, received "${originalValue}"');

const optionsSchema = object({
  host: string().min(1).default('127.0.0.1'),
  port: numberOption.integer().min(1).max(65_535).default(4000),
  scenario: string().oneOf(SCENARIO_NAMES).default('default'),
  lat: numberOption.min(-90).max(90).default(DEFAULT_ORIGIN.position.lat),
  lon: numberOption.min(-180).max(180).default(DEFAULT_ORIGIN.position.lon),
  elevation: numberOption.min(-1000).max(30_000).default(DEFAULT_ORIGIN.elevationMslFt),
});

const clock = {
  getMonotonicMs: () => performance.now(),
  startInterval(callback: () => void, intervalMs: number) {
    const interval = setInterval(callback, intervalMs);
    return () => clearInterval(interval);
  },
};

runCommand(async () => {
  const optionNames = Object.keys(optionsSchema.fields);
  const { values } = parseArgs({
    options: Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }])),
  });
  const { host, port, scenario, lat, lon, elevation } = optionsSchema.validateSync(values);
  const origin = { position: { lat, lon }, elevationMslFt: elevation };

  console.log(`Sending scenario ${scenario} as GDL-90 to ${host}:${port}. Press Ctrl+C to stop.`);
  let stopSender: () => void;
  await new Promise((_, onError) => {
    stopSender = startUdpSender({
      scenario: SCENARIOS[scenario],
      origin,
      host,
      port,
      clock,
      onError,
    });
  }).finally(() => stopSender());
});

import concurrently from 'concurrently';

import { HEADLESS_ENVIRONMENT, OFFLINE_ENVIRONMENT } from './expo-environment';

const previewPort = process.env.PREVIEW_PORT ?? '8082';

console.log(
  `Browser preview: http://localhost:${previewPort} (the first load takes about a minute)`,
);

const { result } = concurrently(
  [
    {
      name: 'phone',
      command: 'expo start dev/phone --dev-client --port 8081',
      env: process.stdout.isTTY ? OFFLINE_ENVIRONMENT : HEADLESS_ENVIRONMENT,
      // Inherits the terminal, for the QR code and the keyboard commands.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start dev/browser --web --localhost --port ${previewPort}`,
      env: HEADLESS_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// The failed command has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});

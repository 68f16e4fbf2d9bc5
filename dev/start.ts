import { spawnSync } from 'node:child_process';

import { copyOcrAssets } from './copyOcrAssets';

copyOcrAssets();

console.log(`Termbell

  Browser  Open the address printed below, or press w.
           Add ?sample=typical&now=2027-01-13T10:30 to it for a sample timetable.
  Phone    Install the development build once (npm run dev:ios or npm run dev:android),
           then scan the QR code, or press i or a.
`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--dev-client', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env } },
);
process.exitCode = status ?? 0;

// Runs the Expo CLI without network access, with the same syntax on every OS.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

const { status } = spawnSync(
  process.execPath,
  [expoCliPath, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);
process.exitCode = status ?? 1;

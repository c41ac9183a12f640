import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import path from 'node:path';

const EXPO_CLI = path.resolve('node_modules/expo/bin/cli');

/** Runs the Expo CLI offline, without the developer's .env file. */
export function runExpo(
  args: readonly string[],
  env: Record<string, string>,
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [EXPO_CLI, ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });
}

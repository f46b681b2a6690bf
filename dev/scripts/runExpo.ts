import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline and returns its standard output. Throws, with its error output, when it fails. */
export function runExpo(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

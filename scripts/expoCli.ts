import { execFileSync } from 'node:child_process';

/** Lets the Expo CLI run without internet access or a display. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Prints nothing on success; on failure the thrown error includes the CLI's stderr. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}

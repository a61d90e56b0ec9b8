import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { StartupError } from '@heartnote/server/startupError';

export const DEV_PROJECT = join(__dirname, '..');

/** Expo then needs neither the network nor a terminal. */
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(args: string[], cwd: string, env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...SELF_CONTAINED, ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(...command: Parameters<typeof spawnExpo>): Promise<void> {
  const [code] = (await once(spawnExpo(...command), 'exit')) as [number | null];
  if (code !== 0) throw new StartupError(`expo ${command[0].join(' ')} failed.`);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Starts a server as a process of its own, and waits until it listens. */
export async function spawnServer(env, { entry = 'dev/server/main.ts', cwd = ROOT } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';

  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output = (output + chunk).slice(-1_000_000);
      const address = /listening \w+ (http:[\w/.:]+)/.exec(chunk)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(output)));
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Starts a server as a process of its own, and waits until it listens. */
export async function spawnServer(env, { entry = 'dev/server/main.ts', cwd = ROOT } = {}) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', entry], {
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

/** Runs a command to its end, and gives its exit code and all that it printed. */
export function run(command, args, options = {}) {
  return new Promise((resolve) => {
    execFile(command, args, { cwd: ROOT, maxBuffer: 2 ** 26, ...options }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, output: stdout + stderr }),
    );
  });
}

export function operator(databaseUrl, ...args) {
  return run('npm', ['run', '--silent', 'operator', '--', ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

import { once } from 'node:events';
import { runCommand } from '@heartnote/server/startupError';
import { startDevServer } from '../server/startDevServer';
import { DEV_PROJECT, spawnExpo } from './expo';

runCommand(async () => {
  const { app, address } = await startDevServer();
  const port = process.env.APP_PORT ?? '8081';
  const expo = spawnExpo(['start', '--port', port], DEV_PROJECT, {
    EXPO_PUBLIC_API_PORT: new URL(address).port,
  });
  console.log(
    `\nOpen Heartnote at http://localhost:${port}. The DEV tab on its right edge has the test logins.\n`,
  );

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  await app.close();
  process.exitCode = expo.killed ? 0 : 1;
});

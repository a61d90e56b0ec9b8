import { buildDevServer, type DevServer } from './buildDevServer';
import { seedIfEmpty } from './demo/seed';

export async function startDevServer(): Promise<DevServer & { address: string }> {
  const server = await buildDevServer(process.env);
  await seedIfEmpty(server.context);
  const address = await server.start();
  console.log(`The API is listening on ${address}`);
  return { ...server, address };
}

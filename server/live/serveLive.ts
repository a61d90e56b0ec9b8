import websocket, { type WebSocket } from '@fastify/websocket';
import { liveHello } from '@heartnote/domain/contracts/live';
import { SECOND } from '@heartnote/domain/durations';
import { HEARTBEAT_INTERVAL, LIVE_CLOSE, LIVE_PATH } from '@heartnote/domain/live';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { isDatabaseAway } from '../db/errors';
import { callerOfAccessToken } from '../features/auth/callers';
import { Refusal } from '../http/refusal';
import { Hub } from './hub';
import { listen } from './listener';
import { room } from './rooms';

const HELLO_TIMEOUT = 10 * SECOND;
const MAX_MESSAGE_BYTES = 2048;

async function roomsFor(context: Context, hello: string): Promise<string[]> {
  const { storeId, accessToken } = liveHello.parse(JSON.parse(hello));
  const caller = accessToken ? await callerOfAccessToken(context, accessToken) : null;

  const rooms = [room.everyone];
  if (caller?.storeId !== storeId) rooms.push(room.visitors(storeId));
  if (caller) rooms.push(room.user(caller.id), room.device(caller.sessionId));
  if (caller?.storeId) rooms.push(room.team(caller.storeId));
  if (caller?.storeId && caller.role === 'manager') rooms.push(room.managers(caller.storeId));
  return rooms;
}

function closeCodeFor(error: unknown): number {
  if (error instanceof Refusal) return LIVE_CLOSE.unauthorized;
  return isDatabaseAway(error) ? LIVE_CLOSE.eventsMissed : LIVE_CLOSE.invalid;
}

function onHello(socket: WebSocket, handle: (hello: string) => void): void {
  const timeout = setTimeout(() => socket.close(LIVE_CLOSE.invalid), HELLO_TIMEOUT);
  socket.once('close', () => clearTimeout(timeout));
  socket.on('message', function first(data: Buffer) {
    // Android's ping arrives as an empty message.
    if (data.length === 0) return;
    socket.off('message', first);
    clearTimeout(timeout);
    handle(data.toString());
  });
}

/** Pings find phones that have vanished. Apps cannot see pings, so they get a heartbeat event. */
function keepAlive(sockets: Set<WebSocket>, hub: Hub): NodeJS.Timeout {
  const unanswered = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.once('pong', () => unanswered.delete(socket)).ping();
    }
    hub.deliver({ rooms: [room.everyone], event: { type: 'heartbeat' } });
  }, HEARTBEAT_INTERVAL);
}

export async function serveLive(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  const sockets = app.websocketServer.clients;
  const hub = new Hub();
  const listener = await listen(context.config.DATABASE_URL, {
    onBroadcast: (broadcast) => hub.deliver(broadcast),
    // Clients refetch when they reconnect, which makes up for what was missed.
    onInterrupted: () => sockets.forEach((socket) => socket.close(LIVE_CLOSE.eventsMissed)),
  });
  const heartbeat = keepAlive(sockets, hub);

  async function admit(socket: WebSocket, hello: string): Promise<void> {
    const rooms = await roomsFor(context, hello);
    if (!listener.isListening()) socket.close(LIVE_CLOSE.eventsMissed);
    if (socket.readyState !== socket.OPEN) return;
    hub.join(socket, rooms);
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    onHello(socket, (hello) => {
      admit(socket, hello).catch((error: unknown) => socket.close(closeCodeFor(error)));
    });
  });
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    await listener.close();
    // A phone out of reach never answers the closing handshake, and would hold up the shutdown.
    sockets.forEach((socket) => socket.terminate());
  });
}

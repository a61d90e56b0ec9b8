import type { WebSocket } from '@fastify/websocket';
import { LIVE_CLOSE } from '@heartnote/domain/live';
import type { Broadcast } from './rooms';

/** This server's sockets, by room. */
export class Hub {
  private readonly rooms = new Map<string, Set<WebSocket>>();

  join(socket: WebSocket, names: string[]): void {
    for (const name of names) {
      this.rooms.set(name, (this.rooms.get(name) ?? new Set<WebSocket>()).add(socket));
    }
    socket.once('close', () => {
      for (const name of names) {
        const members = this.rooms.get(name);
        members?.delete(socket);
        if (members?.size === 0) this.rooms.delete(name);
      }
    });
  }

  deliver({ rooms, event }: Broadcast): void {
    const sockets = new Set(rooms.flatMap((name) => [...(this.rooms.get(name) ?? [])]));
    if (sockets.size === 0) return;
    if (event.type === 'disconnect') {
      for (const socket of sockets) socket.close(LIVE_CLOSE.accountChanged);
      return;
    }
    const frame = Buffer.from(JSON.stringify(event));
    for (const socket of sockets) socket.send(frame, { binary: false });
  }
}

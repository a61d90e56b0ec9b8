import type { LiveEvent } from '@heartnote/domain/live';

/** The audiences that a socket can belong to. */
export const room = {
  everyone: 'everyone',
  /** Those watching a store who do not work there. */
  visitors: (storeId: string): string => `visitors:${storeId}`,
  /** Staff and managers. */
  team: (storeId: string): string => `team:${storeId}`,
  managers: (storeId: string): string => `managers:${storeId}`,
  user: (userId: string): string => `user:${userId}`,
  device: (sessionId: string): string => `device:${sessionId}`,
};

export interface Broadcast {
  rooms: string[];
  /** `disconnect` closes the sockets, so that they come back with the rights that they have now. */
  event: LiveEvent | { type: 'disconnect' };
}

import { z } from 'zod';
import { id } from './fields';

/** The client's first message. */
export const liveHello = z.object({ storeId: id, accessToken: z.string().max(1000).nullish() });

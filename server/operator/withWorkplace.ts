import { systemClock } from '@heartnote/domain/durations';
import { prettifyError, ZodError } from 'zod';
import { readDatabaseUrl } from '../config';
import type { Workplace } from '../context';
import { openDatabase } from '../db/migrate';
import { Refusal } from '../http/refusal';
import { createPublisher } from '../live/publisher';
import { StartupError } from '../startupError';

/** Runs one command against the database. Open apps see its changes live. */
export async function withWorkplace(command: (workplace: Workplace) => Promise<void>): Promise<void> {
  const db = await openDatabase(readDatabaseUrl(process.env), 2);
  const publisher = createPublisher(db, console.error);
  try {
    await command({ db, clock: systemClock, publish: publisher.publish });
  } catch (error) {
    if (error instanceof ZodError) throw new StartupError(prettifyError(error));
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  } finally {
    await publisher.close();
    await db.destroy();
  }
}

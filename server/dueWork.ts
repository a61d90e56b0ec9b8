import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@heartnote/domain/durations';
import type { Context } from './context';

const SWEEP_INTERVAL = 2 * SECOND;

/** Work that falls due with time. It must be safe to run on several servers at once. */
export type Job = (context: Context) => Promise<unknown>;

async function attempt(job: Job, context: Context): Promise<void> {
  try {
    await job(context);
  } catch (error) {
    context.log.error({ err: error, job: job.name }, 'due work failed; the next sweep tries again');
  }
}

export async function sweepOnce(jobs: Job[], context: Context): Promise<void> {
  for (const job of jobs) await attempt(job, context);
}

/** Each job has its own loop, so a slow push sender cannot delay expiry. Gives the function that stops them. */
export function keepSweeping(jobs: Job[], context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async (job) => {
    while (!signal.aborted) {
      await attempt(job, context);
      await sleep(SWEEP_INTERVAL, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

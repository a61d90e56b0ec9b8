import { type QueryKey, skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { queryClient } from '@/services/cache/queryClient';
import { reportFault } from '@/services/faults';
import { inTurns } from '@/utils/inTurns';

export interface Draft {
  id: string;
  text: string;
}

export interface Outgoing extends Draft {
  /** Set once sending has failed. */
  error?: unknown;
}

export interface Outbox {
  outgoing: Outgoing[];
  /** To retry, pass the message's id: the server then takes it only once. */
  send: (text: string, id?: string) => void;
}

/**
 * Messages on their way to the thread under `threadKey`, sent in order.
 * They are held in the account's cache, so they outlast the screen but not a sign-out.
 */
export function useOutbox(threadKey: QueryKey, deliver: (draft: Draft) => Promise<unknown>): Outbox {
  const queryKey: QueryKey = [...threadKey, 'outbox'];
  const { data: outgoing = [] } = useQuery<Outgoing[]>({ queryKey, queryFn: skipToken, gcTime: Infinity });
  const [inTurn] = useState(inTurns);

  function replace(id: string, replacement: Outgoing[]): void {
    queryClient.setQueryData<Outgoing[]>(queryKey, (all) =>
      all?.flatMap((it) => (it.id === id ? replacement : it)),
    );
  }

  async function attempt(draft: Draft): Promise<void> {
    // Sign-out and Clear empty the outbox, perhaps while this was waiting its turn.
    if (!queryClient.getQueryData<Outgoing[]>(queryKey)?.some(({ id }) => id === draft.id)) return;
    try {
      await deliver(draft);
      // The draft stays in view until the thread itself has the message.
      await queryClient.refetchQueries({ queryKey: threadKey, exact: true }, { throwOnError: true });
      await queryClient.getQueryCache().find({ queryKey: threadKey })?.promise;
      replace(draft.id, []);
    } catch (error) {
      reportFault(error);
      replace(draft.id, [{ ...draft, error }]);
    }
  }

  function send(text: string, id: string = randomUUID()): void {
    queryClient.setQueryData<Outgoing[]>(queryKey, (all = []) => [
      ...all.filter((it) => it.id !== id),
      { id, text },
    ]);
    void inTurn(() => attempt({ id, text }));
  }
  return { outgoing, send };
}

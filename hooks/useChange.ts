import { SECOND } from '@heartnote/domain/durations';
import { withinTime } from '@heartnote/domain/withinTime';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { explain } from '@/api/errors';
import { type Cause, dependsOn, queryClient } from '@/services/cache/queryClient';
import { reportFault } from '@/services/faults';
import { toastProblem } from '@/utils/toast';

export interface Change<Input> {
  run: (input: Input) => void;
  busy: boolean;
  error: unknown;
}

export interface Reaction<Output> {
  onDone?: (output: Output) => void;
  onFailed?: (error: unknown) => void;
  /** The caller shows `error` itself. A sheet has to, since it covers the toasts. */
  inline?: boolean;
}

interface ChangeOptions<Input, Output> extends Reaction<Output> {
  send: (input: Input) => Promise<Output>;
  refreshes?: Cause[];
}

/** Sends a change, then reads again what it affects. It does so after a refusal too, which shows the state that won. */
export function useChange<Input = void, Output = unknown>(
  options: ChangeOptions<Input, Output>,
): Change<Input> {
  const { send, refreshes = [], onDone, onFailed, inline } = options;
  const isRunning = useRef(false);
  const refresh = (): Promise<void> => queryClient.invalidateQueries({ predicate: dependsOn(refreshes) });

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => send(input),
    async onSuccess(output) {
      const refreshing = refresh();
      onDone?.(output);
      // Stays busy until the lists have caught up, so that a finished step is not offered again.
      await withinTime(2 * SECOND, refreshing).catch(() => undefined);
    },
    onError(failure) {
      void refresh();
      reportFault(failure);
      if (!inline) toastProblem(explain(failure));
      onFailed?.(failure);
    },
    onSettled: () => void (isRunning.current = false),
  });

  function run(input: Input): void {
    // A double tap comes faster than the render that disables the button.
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }
  return { run, busy: isPending, error };
}

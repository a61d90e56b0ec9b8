export const SWAP_STATUSES = [
  'offered',
  'accepted',
  'approved',
  'declined',
  'rejected',
  'cancelled',
] as const;
export type SwapStatus = (typeof SWAP_STATUSES)[number];

/** An offer in one of these still ties up its two shifts. */
export const LIVE_SWAP_STATUSES: readonly SwapStatus[] = ['offered', 'accepted'];

export type SwapStep = 'accept' | 'decline' | 'approve' | 'reject' | 'cancel';
export type SwapParty = 'sender' | 'colleague' | 'manager';

export const SWAP_STEPS: Record<SwapStep, { by: SwapParty; from: readonly SwapStatus[]; to: SwapStatus }> = {
  accept: { by: 'colleague', from: ['offered'], to: 'accepted' },
  decline: { by: 'colleague', from: ['offered'], to: 'declined' },
  approve: { by: 'manager', from: ['accepted'], to: 'approved' },
  reject: { by: 'manager', from: ['accepted'], to: 'rejected' },
  cancel: { by: 'sender', from: LIVE_SWAP_STATUSES, to: 'cancelled' },
};

export function isLive({ status }: { status: SwapStatus }): boolean {
  return LIVE_SWAP_STATUSES.includes(status);
}

export function stepsOpenTo(party: SwapParty, { status }: { status: SwapStatus }): SwapStep[] {
  const refusingFirst: SwapStep[] = ['decline', 'reject', 'cancel', 'accept', 'approve'];
  return refusingFirst.filter(
    (step) => SWAP_STEPS[step].by === party && SWAP_STEPS[step].from.includes(status),
  );
}

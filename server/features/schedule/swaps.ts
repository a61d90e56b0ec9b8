import type { ParsedInputOf } from '@heartnote/domain/contracts/endpoint';
import type { offerSwap, SwapOffer } from '@heartnote/domain/contracts/swaps';
import { elapsed } from '@heartnote/domain/durations';
import { LIVE_SWAP_STATUSES, SWAP_STEPS, type SwapStep } from '@heartnote/domain/swaps';
import { found, invalid, notFound, Refusal } from '../../http/refusal';
import type { Member } from '../auth/callers';
import { managerIdsOf } from '../team/members';
import { involving } from './lapses';
import { checkNoOverlap, readShift } from './readShifts';
import type { Roster } from './roster';
import { announceShifts } from './shifts';
import { tellOfOffer } from './swapNotices';

type Exchange = Omit<SwapOffer, 'id' | 'status' | 'createdAt'>;
type Party = Pick<Member, 'id' | 'role'>;

function checkNotStarted({ now }: Roster, { fromShift, toShift }: Exchange): void {
  if ([fromShift, toShift].some(({ start }) => elapsed(start, now) >= 0)) {
    throw new Refusal(
      'shift_started',
      'A shift that has started cannot be swapped. Ask a manager to change it',
    );
  }
}

/** Each person must be free for the shift that they take, leaving out the one that they give. */
async function checkBothAreFree(roster: Roster, offer: Exchange, step?: SwapStep): Promise<void> {
  // Staff must not learn of drafts, so only the manager's step is held up by one.
  const ignoresDrafts = step !== 'approve';
  await checkNoOverlap(
    roster,
    { ...offer.toShift, staffId: offer.fromStaffId, ignoresDrafts },
    offer.fromShiftId,
  );
  await checkNoOverlap(
    roster,
    { ...offer.fromShift, staffId: offer.toStaffId, ignoresDrafts },
    offer.toShiftId,
  );
}

function findOffer({ db, store }: Roster, id: string): Promise<SwapOffer | undefined> {
  return db
    .selectFrom('swapOffers')
    .selectAll()
    .where('id', '=', id)
    .where('storeId', '=', store.id)
    .executeTakeFirst();
}

export async function makeOffer(
  roster: Roster,
  { id, fromShiftId, toShiftId }: ParsedInputOf<typeof offerSwap>['body'],
): Promise<SwapOffer> {
  const { db, store, actorId, now } = roster;
  const repeated = id ? await findOffer(roster, id) : undefined;
  if (repeated?.fromStaffId === actorId) return repeated;

  const fromShift = await readShift(roster, fromShiftId);
  const toShift = await readShift(roster, toShiftId);
  if (!fromShift.published || !toShift.published) throw notFound('shift');
  if (fromShift.staffId !== actorId) throw new Refusal('forbidden', 'You can offer only your own shift');
  if (toShift.staffId === actorId) throw invalid('toShiftId', "Choose a colleague's shift");

  const ids = { storeId: store.id, fromShiftId, toShiftId, fromStaffId: actorId, toStaffId: toShift.staffId };
  checkNotStarted(roster, { ...ids, fromShift, toShift });
  const rival = await db
    .selectFrom('swapOffers')
    .select('id')
    .where('status', 'in', LIVE_SWAP_STATUSES)
    .where(involving([fromShiftId, toShiftId]))
    .executeTakeFirst();
  if (rival) {
    throw new Refusal('already_offered', 'One of these shifts is already in a swap offer. Choose another');
  }
  await checkBothAreFree(roster, { ...ids, fromShift, toShift });

  const offer = await db
    .insertInto('swapOffers')
    .values({
      ...ids,
      id,
      fromShift: JSON.stringify(fromShift),
      toShift: JSON.stringify(toShift),
      createdAt: now,
      lapsesAt: fromShift.start < toShift.start ? fromShift.start : toShift.start,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOfOffer(roster, offer);
  return offer;
}

async function checkIsTheirStep(
  roster: Roster,
  offer: SwapOffer,
  step: SwapStep,
  party: Party,
): Promise<void> {
  const is = {
    sender: offer.fromStaffId === party.id,
    colleague: offer.toStaffId === party.id,
    manager: party.role === 'manager',
  };
  const isInvolved = is.sender || is.colleague;
  if (!isInvolved && !is.manager) throw notFound('swap offer');
  if (!is[SWAP_STEPS[step].by]) {
    throw new Refusal('forbidden', `That is for the ${SWAP_STEPS[step].by} to do`);
  }
  if (step === 'approve' && isInvolved && (await managerIdsOf(roster, offer.storeId)).length > 1) {
    throw new Refusal('forbidden', 'Another manager has to approve a swap of your own');
  }
}

export async function advanceOffer(
  roster: Roster,
  party: Party,
  id: string,
  step: SwapStep,
): Promise<SwapOffer> {
  const { db } = roster;
  const { from, to: status } = SWAP_STEPS[step];
  const offer = found(await findOffer(roster, id), 'swap offer');
  await checkIsTheirStep(roster, offer, step, party);
  if (!from.includes(offer.status)) {
    const news = offer.status === 'offered' ? 'has not been accepted yet' : `was already ${offer.status}`;
    throw new Refusal('wrong_status', `This offer ${news}`);
  }
  if (step === 'accept' || step === 'approve') {
    checkNotStarted(roster, offer);
    await checkBothAreFree(roster, offer, step);
  }

  await db.updateTable('swapOffers').set({ status }).where('id', '=', id).execute();
  if (step === 'approve') {
    await db
      .updateTable('shifts')
      .set({ staffId: offer.toStaffId })
      .where('id', '=', offer.fromShiftId)
      .execute();
    await db
      .updateTable('shifts')
      .set({ staffId: offer.fromStaffId })
      .where('id', '=', offer.toShiftId)
      .execute();
    announceShifts(roster, true);
  }
  await tellOfOffer(roster, { ...offer, status });
  return { ...offer, status };
}

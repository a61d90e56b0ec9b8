import { transact } from '@heartnote/server/db/transact';
import { markRead, openConversation, write } from '@heartnote/server/features/messages/threads';
import { type Colleague, hoursAgo, type Stage } from './stage';

const GUIDELINES = {
  'Handing over a reservation':
    'Scan the pass or ask for the six-character code. Check the name and size on the box, take payment at the till, and only then tap Collected.',
  'Opening the store':
    'Lights and till first, then Pickups. Anything reserved overnight should be bagged and marked ready before the doors open.',
  'Testers and samples':
    'Spray on a blotter first, and on skin only when asked. Offer no more than four scents at a time. Replace a tester when it is down to a finger of liquid.',
  'Breakages and spills':
    'Keep shoppers away, open the back door, and use the spill kit under the counter. Perfume is flammable, so never vacuum it. Tell a manager so that the bottle is written off.',
};

export async function seedNotes({ workplace, store, noor, sam, priya }: Stage): Promise<void> {
  const guidelines = Object.entries(GUIDELINES).map(([title, body], index) => ({
    storeId: store.id,
    title,
    body,
    updatedAt: hoursAgo(workplace, 200 * (index + 1)).clock.now(),
  }));
  await workplace.db.insertInto('guidelines').values(guidelines).execute();

  const messages: [hours: number, from: Colleague, thread: Colleague, text: string][] = [
    [27, sam, sam, 'We are down to the last box of blotters.'],
    [26, noor, sam, 'Thanks. More are coming with the Orle delivery.'],
    [2, noor, sam, 'Could you put the new testers out before lunch?'],
    [1, priya, priya, 'Two people asked for Iris Ink yesterday. Do we know when it is back?'],
  ];
  for (const [hours, from, thread, text] of messages) {
    await transact(hoursAgo(workplace, hours), async (tx) => {
      const conversation = await openConversation(tx.db, from, thread.id);
      await markRead(tx, conversation);
      await write(tx, conversation, { text });
    });
  }
}

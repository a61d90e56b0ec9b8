import { randomUUID } from 'node:crypto';
import { outcome } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let store, noor, sam;
shopForEachTest((made) => ({ store, noor, sam } = made));

test('managers share one inbox, and a reply shows who wrote it', async () => {
  const ines = await store.addMember('Ines Costa', 'manager');
  const message = { id: randomUUID(), text: 'Out of blotters' };
  await Promise.all([sam.post('/messages', message), sam.post('/messages', message)]);
  expect(await noor.items('/threads')).toMatchObject([
    { id: sam.id, unread: 1, lastText: 'Out of blotters' },
  ]);

  await ines.post(`/threads/${sam.id}/read`);
  await ines.post('/messages', { threadId: sam.id, text: 'On order' });
  expect([await noor.items('/threads'), await noor.get('/notices')]).toMatchObject([
    [{ unread: 0 }],
    { unread: 0 },
  ]);
  expect(await sam.get('/messages')).toMatchObject({
    unread: 1,
    items: [{ readAt: expect.any(String) }, { senderName: 'Ines Costa', readAt: null }],
  });
  expect(await sam.noticeTitles()).toEqual(['Ines Costa']);
});

test('older pages follow on from the latest', async () => {
  for (let number = 1; number <= 32; number++) await sam.post('/messages', { text: `${number}` });
  const latest = await sam.get('/messages');
  expect([latest.items[0].text, latest.items.at(-1).text]).toEqual(['3', '32']);
  expect(await sam.get(`/messages?cursor=${latest.next}`)).toMatchObject({
    items: [{ text: '1' }, { text: '2' }],
    next: null,
  });
});

test("a former member's thread can be read but not written in", async () => {
  await sam.post('/messages', { text: 'Goodbye' });
  await noor.delete(`/team/${sam.id}`);
  expect(await noor.items('/threads')).toMatchObject([{ onTeam: false }]);
  expect(await noor.items(`/messages?threadId=${sam.id}`)).toHaveLength(1);
  expect(await outcome(noor.post('/messages', { threadId: sam.id, text: 'Wait' }))).toBe('404 not_found');
});

test('guidelines are added once, edited and deleted', async () => {
  const draft = { id: randomUUID(), title: 'Opening', body: 'Lights first.' };
  expect(await noor.post('/guidelines', draft)).toEqual(
    await noor.post('/guidelines', { ...draft, body: 'Again' }),
  );
  await noor.patch(`/guidelines/${draft.id}`, { body: 'Till first.' });
  expect(await sam.items('/guidelines')).toMatchObject([{ title: 'Opening', body: 'Till first.' }]);
  await noor.delete(`/guidelines/${draft.id}`);
  expect(await sam.items('/guidelines')).toEqual([]);
});

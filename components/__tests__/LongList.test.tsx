import { FlashList } from '@shopify/flash-list';
import { act, render } from '@testing-library/react-native';
import { startTransition, Suspense, use } from 'react';
import { LongList } from '@/components/layout/LongList';

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.fn() }));

const never = new Promise(() => {});
const Stall = () => use(never);

const screenWith = (items, isInterrupted?) => (
  <Suspense>
    <LongList items={items} keyOf={String} render={String} />
    {isInterrupted && <Stall />}
  </Suspense>
);

test('FlashList never gets the items of a render that does not finish', async () => {
  const { rerender } = render(screenWith(['first']));
  await act(async () => startTransition(() => rerender(screenWith(['abandoned'], true))));
  await act(async () => startTransition(() => rerender(screenWith(['last']))));
  expect([...new Set(FlashList.mock.calls.map(([{ data }]) => data[0]))]).toEqual(['first', 'last']);
});

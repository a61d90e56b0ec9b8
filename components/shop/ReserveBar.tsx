import type { Product } from '@heartnote/domain/contracts/catalogue';
import { mostReservable } from '@heartnote/domain/holds';
import { totalPrice } from '@heartnote/domain/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Failure } from '@/components/layout/Failure';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Caption } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useDevice';
import { useReserve } from '@/hooks/useReservations';
import { useStore } from '@/hooks/useStores';
import { useUser } from '@/stores/account';
import { formatPrice } from '@/utils/format';
import { RequestSheet } from './RequestSheet';

/** Stays mounted under Sign in, so a guest comes back to the quantity that they chose. */
export function ReserveBar({ product }: { product: Product }): ReactElement {
  const [wanted, setWanted] = useState(1);
  const [sheet, setSheet] = useState<'signIn' | 'request'>();
  const user = useUser();
  const isOnline = useIsOnline();
  const { currency } = useStore(product.storeId);
  const reserve = useReserve(product.id, {
    inline: true,
    // A retry may find that the hold has moved on since its reply was lost.
    onDone: ({ id, status }) => router.push(status === 'pending' ? `/reserved/${id}` : `/reservation/${id}`),
  });

  const most = mostReservable(product.available);
  const qty = Math.min(wanted, most);
  const verb = most > 0 ? 'reserve' : 'request';
  const closeSheet = (): void => setSheet(undefined);

  function proceed(): void {
    if (!user) setSheet('signIn');
    else if (most > 0) reserve.run(qty);
    else setSheet('request');
  }
  function signIn(): void {
    closeSheet();
    router.push('/sign-in');
  }

  if (product.archived) return <Caption centered>The store no longer sells this perfume.</Caption>;
  return (
    <>
      <Failure error={reserve.error} />
      {!isOnline && <Caption centered>Connect to the internet to {verb}.</Caption>}
      <Row gap="md">
        {most > 0 && <Stepper label="Quantity" value={qty} max={most} onChange={setWanted} />}
        <Button
          grow
          label={most > 0 ? `Reserve · ${formatPrice(totalPrice(product.price, qty), currency)}` : 'Request'}
          disabled={!isOnline}
          busy={reserve.busy}
          onPress={proceed}
        />
      </Row>
      {sheet === 'request' && <RequestSheet product={product} onClose={closeSheet} />}
      {sheet === 'signIn' && (
        <Sheet
          title={`Sign in to ${verb}`}
          detail="It takes only your phone number, and you come straight back here."
          action={{ label: 'Sign in', onPress: signIn }}
          closeLabel="Not now"
          onClose={closeSheet}
        />
      )}
    </>
  );
}

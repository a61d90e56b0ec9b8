import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useCancelHold } from '@/hooks/useReservations';

export function CancelHoldButton({
  hold,
  ...button
}: { hold: Reservation } & Omit<ButtonProps, 'onPress'>): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const cancel = useCancelHold(hold.id, { onDone: close, onFailed: close });
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <ChangeSheet
          title="Cancel this reservation?"
          detail={`${hold.product.name} goes back on the shelf for others.`}
          action={{ label: 'Cancel reservation', look: 'danger', onPress: () => cancel.run({}) }}
          change={cancel}
          closeLabel="Keep it"
          onClose={close}
        />
      )}
    </>
  );
}

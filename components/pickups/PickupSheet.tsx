import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { CANCEL_REASONS, type CancelReason, writesOff } from '@heartnote/domain/holds';
import { formatPhone } from '@heartnote/domain/phone';
import { spacedPickupCode } from '@heartnote/domain/pickups';
import { type ReactElement, useState } from 'react';
import { customerOf, quantityOf, totalOf } from '@/components/holds/holdText';
import { ChangePanel } from '@/components/layout/ChangeSheet';
import { ChipGroup } from '@/components/ui/Chip';
import { Details } from '@/components/ui/Details';
import { MenuGroup, MenuLink } from '@/components/ui/Menu';
import { SheetFrame, SheetPanel } from '@/components/ui/Sheet';
import { LabelledStepper } from '@/components/ui/Stepper';
import { useCollectHold } from '@/hooks/usePickups';
import { useCancelHold } from '@/hooks/useReservations';
import { useStore } from '@/hooks/useStores';
import { dotted } from '@/utils/format';
import { dial } from '@/utils/links';
import { toast } from '@/utils/toast';
import { REASON_NAMES } from './PickupCard';

export type PickupTask = 'choose' | 'handOver' | 'handOverFewer' | 'cancel';

interface Props {
  hold: Reservation;
  onClose: () => void;
}

function HandOver({ hold, firstQty, onClose }: Props & { firstQty: number }): ReactElement {
  const [qty, setQty] = useState(firstQty);
  const [lost, setLost] = useState(0);
  const writeOff = Math.min(lost, hold.qty - qty);
  const asHanded = { ...hold, collectedQty: qty };
  const { currency } = useStore();
  const collect = useCollectHold(hold.id, {
    inline: true,
    onDone() {
      onClose();
      toast(`Handed over to ${customerOf(hold)}`);
    },
  });
  return (
    <ChangePanel
      title={`Hand over to ${customerOf(hold)}?`}
      detail="Take payment first. This cannot be undone."
      action={{ label: 'Confirm collected', onPress: () => collect.run({ qty, writeOff }) }}
      change={collect}
      onClose={onClose}
    >
      <Details
        rows={{
          'Pickup code': spacedPickupCode(hold.code),
          Perfume: hold.product.name,
          Quantity: quantityOf(asHanded),
          'Pay in store': totalOf(asHanded, currency),
        }}
      />
      {hold.qty > 1 && (
        <LabelledStepper label="Bottles handed over" value={qty} max={hold.qty} onChange={setQty} />
      )}
      {qty < hold.qty && (
        <LabelledStepper
          label="Of the rest, missing or damaged"
          value={writeOff}
          min={0}
          max={hold.qty - qty}
          onChange={setLost}
        />
      )}
    </ChangePanel>
  );
}

function Cancel({ hold, onClose }: Props): ReactElement {
  const [reason, setReason] = useState<CancelReason>('customer_asked');
  const [lost, setLost] = useState(hold.qty);
  const cancel = useCancelHold(hold.id, { inline: true, onDone: onClose });
  const send = (): void => cancel.run({ reason, writeOff: writesOff(reason) ? lost : 0 });
  return (
    <ChangePanel
      title="Cancel this reservation?"
      detail={`${customerOf(hold)} will be told why.`}
      action={{ label: 'Cancel reservation', look: 'danger', onPress: send }}
      change={cancel}
      closeLabel="Keep it"
      onClose={onClose}
    >
      <ChipGroup
        label="Reason"
        options={CANCEL_REASONS}
        labelOf={(option) => REASON_NAMES[option]}
        chosen={reason}
        onChoose={setReason}
      />
      {writesOff(reason) && (
        <LabelledStepper label="Bottles to write off" value={lost} max={hold.qty} onChange={setLost} />
      )}
    </ChangePanel>
  );
}

export function PickupSheet({ firstTask, ...props }: Props & { firstTask: PickupTask }): ReactElement {
  const { hold, onClose } = props;
  const [task, setTask] = useState(firstTask);
  const phone = hold.customer?.phone;
  return (
    <SheetFrame title="Reservation" onClose={onClose}>
      {task === 'handOver' && <HandOver {...props} firstQty={hold.qty} />}
      {task === 'handOverFewer' && <HandOver {...props} firstQty={hold.qty - 1} />}
      {task === 'cancel' && <Cancel {...props} />}
      {task === 'choose' && (
        <SheetPanel
          title={customerOf(hold)}
          detail={dotted(hold.product.name, quantityOf(hold))}
          onClose={onClose}
        >
          <MenuGroup>
            {hold.status === 'pending' && (
              <MenuLink lead="bag-check-outline" label="Hand over now" onPress={() => setTask('handOver')} />
            )}
            {hold.qty > 1 && (
              <MenuLink
                lead="bag-remove-outline"
                label="Hand over fewer"
                onPress={() => setTask('handOverFewer')}
              />
            )}
            {phone && (
              <MenuLink
                lead="call-outline"
                label={`Call ${formatPhone(phone)}`}
                onPress={() => dial(phone)}
              />
            )}
            <MenuLink
              lead="close-circle-outline"
              label="Cancel with a reason"
              onPress={() => setTask('cancel')}
            />
          </MenuGroup>
        </SheetPanel>
      )}
    </SheetFrame>
  );
}

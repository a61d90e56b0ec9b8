import type { Product } from '@heartnote/domain/contracts/catalogue';
import type { Reservation } from '@heartnote/domain/contracts/reservations';
import { bottlesIn, holdsToGiveUp } from '@heartnote/domain/holds';
import { readCount } from '@heartnote/domain/numbers';
import { type Adjustment, onHandAfter } from '@heartnote/domain/stock';
import { counted } from '@heartnote/domain/text';
import { type ReactElement, useState } from 'react';
import { explain, refusalOf } from '@/api/errors';
import { customerOf, HOLD_STATUS } from '@/components/holds/holdText';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { MenuGroup, MenuSwitch } from '@/components/ui/Menu';
import { useAdjustStock } from '@/hooks/useStockroom';
import { dotted } from '@/utils/format';
import { idOf, toggled } from '@/utils/lists';

const WORDING: Record<Adjustment, { name: string; field: string }> = {
  delivery: { name: 'Delivery', field: 'Bottles delivered' },
  count: { name: 'Count', field: 'Bottles counted, reserved ones included' },
  damage: { name: 'Damage', field: 'Bottles damaged' },
  sale: { name: 'Sale', field: 'Bottles sold' },
};

interface Props {
  product: Product;
  isSale: boolean;
  onClose: () => void;
}

export function AdjustSheet({ product: { id, onHand = 0 }, isSale, onClose }: Props): ReactElement {
  const [reason, setReason] = useState<Adjustment>(isSale ? 'sale' : 'delivery');
  const [qty, setQty] = useState(isSale ? '1' : '');
  // A count is made against what was on hand when it began, not what a live update has made it since.
  const [expectedOnHand, setExpectedOnHand] = useState(onHand);
  const [holds, setHolds] = useState<Reservation[]>([]);
  const [toCancel, setToCancel] = useState<string[]>([]);

  function offerToCancel(active: Reservation[] = [], shortfall: number = 0): void {
    const couldCover = bottlesIn(active) >= shortfall ? active : [];
    setHolds(couldCover);
    setToCancel(holdsToGiveUp(couldCover, shortfall).map(idOf));
  }

  const adjust = useAdjustStock(id, {
    inline: true,
    onDone: onClose,
    onFailed(error) {
      const refusal = refusalOf(error);
      if (typeof refusal?.onHand === 'number') setExpectedOnHand(refusal.onHand);
      if (refusal?.code === 'below_reserved') {
        offerToCancel(refusal.holds as Reservation[], refusal.shortfall as number);
      }
    },
  });

  const amount = readCount(qty);
  const result =
    'value' in amount && Number.isInteger(amount.value)
      ? Math.max(onHandAfter(onHand, reason, amount.value), 0)
      : onHand;
  const isQtyWrong = refusalOf(adjust.error)?.field === 'qty';
  const save = (): void => adjust.run({ reason, qty, expectedOnHand, cancelReservationIds: toCancel });
  const cancelling =
    toCancel.length > 0 &&
    ({ label: `Save and cancel ${counted(toCancel.length, 'reservation')}`, look: 'danger' } as const);

  return (
    <ChangeSheet
      title={isSale ? 'Sold at counter' : 'Adjust stock'}
      action={{ label: 'Save', ...cancelling, onPress: save }}
      change={isQtyWrong ? { ...adjust, error: null } : adjust}
      onClose={onClose}
    >
      {/* The reservations take its place, so that a small phone shows whose would be cancelled. */}
      {!isSale && holds.length === 0 && (
        <ChipGroup
          label="What happened"
          options={['delivery', 'count', 'damage']}
          labelOf={(option) => WORDING[option].name}
          chosen={reason}
          onChoose={setReason}
        />
      )}
      <Field
        label={WORDING[reason].field}
        hint={result === onHand ? `${onHand} on hand now` : `On hand goes from ${onHand} to ${result}`}
        problem={isQtyWrong ? explain(adjust.error) : undefined}
        inputMode="numeric"
        selectTextOnFocus
        value={qty}
        onChangeText={(typed) => {
          setQty(typed);
          offerToCancel();
        }}
      />
      {holds.length > 0 && (
        <MenuGroup caption="Reservations to cancel">
          {holds.map((hold) => (
            <MenuSwitch
              key={hold.id}
              label={customerOf(hold)}
              detail={dotted(counted(hold.qty, 'bottle'), HOLD_STATUS[hold.status].label)}
              value={toCancel.includes(hold.id)}
              onChange={() => setToCancel(toggled(toCancel, hold.id))}
            />
          ))}
        </MenuGroup>
      )}
    </ChangeSheet>
  );
}

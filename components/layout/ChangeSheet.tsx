import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { SheetFrame, SheetPanel, type SheetProps } from '@/components/ui/Sheet';
import { Failure } from './Failure';

interface Props extends Omit<SheetProps, 'footer' | 'action'> {
  action: ButtonProps;
  change: { busy: boolean; error: unknown };
}

export function ChangePanel({
  action,
  change: { busy, error },
  closeLabel = 'Not now',
  ...sheet
}: Props): ReactElement {
  const footer = (
    <>
      <Failure error={error} />
      <Button {...action} busy={busy} />
      <Button look="tinted" label={closeLabel} onPress={sheet.onClose} />
    </>
  );
  return <SheetPanel {...sheet} footer={footer} />;
}

/** A sheet whose button sends a change, and which stays open to say why if that fails. */
export function ChangeSheet(props: Props): ReactElement {
  return (
    <SheetFrame {...props}>
      <ChangePanel {...props} />
    </SheetFrame>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  heading: ReactNode;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A card that opens in place. */
export function FoldingCard({ label, heading, startsOpen = false, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <Card label={label}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row gap="md">
          {heading}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />
        </Row>
      </Touchable>
      {isOpen && children}
    </Card>
  );
}

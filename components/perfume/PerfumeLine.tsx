import type { PerfumeLabel } from '@heartnote/domain/contracts/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { Row, WithAside } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { PerfumeArt } from './PerfumeArt';

const LONG_NAME = 40;

interface NameProps {
  perfume: PerfumeLabel;
  detail: string;
  /** As a page's subject: larger, and never cut short. */
  prominent?: boolean;
}

export function PerfumeName({ perfume, detail, prominent }: NameProps): ReactElement {
  return (
    <>
      <Text variant="overline" color="secondary" numberOfLines={prominent ? undefined : 1}>
        {perfume.house}
      </Text>
      {prominent ? (
        <Text variant={perfume.name.length > LONG_NAME ? 'heading' : 'title'} weight="bold" role="heading">
          {perfume.name}
        </Text>
      ) : (
        <Text variant="strong" numberOfLines={2}>
          {perfume.name}
        </Text>
      )}
      {detail !== '' && <Caption numberOfLines={2}>{detail}</Caption>}
    </>
  );
}

/** A small bottle, the perfume's name, and whatever belongs at the end of the line. */
export function PerfumeLine({ children, ...name }: NameProps & { children?: ReactNode }): ReactElement {
  const side = name.prominent ? 96 : 64;
  return (
    <Row gap="md">
      <PerfumeArt perfume={name.perfume} height={side} style={{ width: side, borderRadius: radius.small }} />
      <WithAside least={88} aside={children}>
        <PerfumeName {...name} />
      </WithAside>
    </Row>
  );
}

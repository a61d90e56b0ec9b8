import type { PerfumeLabel } from '@heartnote/domain/contracts/catalogue';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PerfumeLine } from '@/components/perfume/PerfumeLine';
import { Capsule, type Status } from '@/components/ui/Capsule';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';

interface Props {
  perfume: PerfumeLabel;
  detail: string;
  status: Status;
  opens: string;
  /** Where it stands, beside the next step. */
  note?: string;
  children?: ReactNode;
}

/** One of a shopper's reservations or requests. */
export function RecordCard({ perfume, detail, status, opens, note, children }: Props): ReactElement {
  return (
    <Card label={perfume.name} look={status.tone === 'good' ? 'highlighted' : 'raised'}>
      <Touchable onPress={() => router.push(opens)}>
        <PerfumeLine perfume={perfume} detail={detail}>
          <Capsule {...status} />
        </PerfumeLine>
      </Touchable>
      {note && (
        <Row style={styles.footer}>
          <Caption grow style={styles.note}>
            {note}
          </Caption>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: space.sm },
  footer: { minHeight: 45, marginBottom: -space.md, borderTopWidth: 1, borderColor: colors.hairline },
});

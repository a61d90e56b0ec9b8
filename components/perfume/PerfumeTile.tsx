import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { dotted, formatPrice, formatSize } from '@/utils/format';
import { AvailabilityCapsule } from './AvailabilityCapsule';
import { PerfumeArt } from './PerfumeArt';
import { PerfumeName } from './PerfumeLine';

interface Props {
  perfume: Perfume;
  available: number;
  currency: string;
}

export const PerfumeTile = memo(function PerfumeTile({ perfume, available, currency }: Props): ReactElement {
  return (
    <Card onPress={() => router.push(`/product/${perfume.id}`)} style={styles.tile}>
      <PerfumeArt perfume={perfume} height={138} />
      <Column style={styles.words}>
        <PerfumeName perfume={perfume} detail={dotted(formatSize(perfume.sizeMl), perfume.family)} />
      </Column>
      <Row spread wrap gap="xs" style={styles.offer}>
        <Text variant="strong" weight="bold" color="green">
          {formatPrice(perfume.price, currency)}
        </Text>
        <AvailabilityCapsule available={available} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  words: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: 10 },
  offer: { padding: space.md, paddingTop: 6 },
});

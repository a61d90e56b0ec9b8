import type { Perfume } from '@heartnote/domain/contracts/catalogue';
import { availabilityOf } from '@heartnote/domain/stock';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AvailabilityCapsule } from '@/components/perfume/AvailabilityCapsule';
import { PerfumeArt } from '@/components/perfume/PerfumeArt';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import type { Level } from '@/services/cache/stockLevels';
import { dotted, formatSize } from '@/utils/format';

export const StockRow = memo(function StockRow({
  perfume,
  level,
}: {
  perfume: Perfume;
  level: Level | undefined;
}): ReactElement {
  const { available = 0, onHand = 0, reserved = 0 } = level ?? {};
  return (
    <Touchable onPress={() => router.push(`/stock/${perfume.id}`)}>
      <Row gap="md">
        <PerfumeArt perfume={perfume} height={52} style={styles.art} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>
            {perfume.name}
          </Text>
          <Row>
            {availabilityOf(available) !== 'in_stock' && <AvailabilityCapsule available={available} />}
            <Caption numberOfLines={1}>{dotted(formatSize(perfume.sizeMl), perfume.house)}</Caption>
          </Row>
        </Column>
        <Column align="flex-end">
          <Text variant="small" weight="semibold" tabular>
            {onHand} on hand
          </Text>
          <Caption tabular color={reserved > 0 ? 'green' : 'hint'}>
            {reserved} reserved
          </Caption>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  art: { width: 52, borderRadius: radius.small },
});

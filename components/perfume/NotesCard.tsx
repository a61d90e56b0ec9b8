import type { Scent } from '@heartnote/domain/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { paletteOf } from '@/utils/bottleLook';

const TIERS = [
  { key: 'notesTop', name: 'Top', lasts: 'first minutes' },
  { key: 'notesHeart', name: 'Heart', lasts: 'a few hours' },
  { key: 'notesBase', name: 'Base', lasts: 'all day' },
] as const;

export function NotesCard({ scent }: { scent: Scent }): ReactElement | null {
  const { backdrop, ink } = paletteOf(scent.family);
  const tiers = TIERS.filter(({ key }) => scent[key].length > 0);
  if (tiers.length === 0) return null;
  return (
    <Card label="Notes">
      {tiers.map(({ key, name, lasts }) => (
        <Row key={key} align="flex-start">
          <Column style={styles.tier}>
            <Text variant="strong">{name}</Text>
            <Text variant="tiny" color="secondary">
              {lasts}
            </Text>
          </Column>
          <Row grow wrap style={styles.notes}>
            {[...new Set(scent[key])].map((note) => (
              <View key={note} style={[styles.note, { backgroundColor: backdrop }]}>
                <Text variant="caption" weight="semibold" style={{ color: ink }}>
                  {note}
                </Text>
              </View>
            ))}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tier: { width: 82 },
  notes: { rowGap: 6, paddingTop: space.xs },
  note: { maxWidth: '100%', paddingHorizontal: space.md, paddingVertical: 5, borderRadius: radius.card },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useStore, useStores } from '@/hooks/useStores';
import { useVisit } from '@/stores/visit';
import { StoreCard, StoreSummary } from './StoreCard';

/** Switches between stores or, where there is only one, tells of it. */
export function StoreChip(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const current = useStore();
  const stores = useStores().data ?? [];
  const hasChoice = stores.length > 1;

  function choose(chosenStoreId: string): void {
    useVisit.setState({ chosenStoreId });
    setOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`Store: ${current.name}`} onPress={() => setOpen(true)} style={styles.target}>
        <Row gap="xs" style={styles.chip}>
          <Icon name="location-outline" size={16} color="green" />
          <Caption color="ink" weight="semibold" numberOfLines={1}>
            {current.name}
          </Caption>
          {hasChoice && <Icon name="chevron-down" size={14} />}
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={hasChoice ? 'Choose a store' : 'Find us'} onClose={() => setOpen(false)}>
          {hasChoice ? (
            stores.map((store) => (
              <Card
                key={store.id}
                look={store === current ? 'highlighted' : 'raised'}
                onPress={() => choose(store.id)}
              >
                <Row>
                  <Column grow>
                    <StoreSummary store={store} />
                  </Column>
                  {store === current && (
                    <Text variant="caption" weight="semibold" color="green">
                      Chosen
                    </Text>
                  )}
                </Row>
              </Card>
            ))
          ) : (
            <StoreCard store={current} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.full,
  },
});

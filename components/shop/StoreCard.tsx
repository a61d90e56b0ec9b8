import type { Store } from '@heartnote/domain/contracts/stores';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { dotted } from '@/utils/format';
import { dial, showDirections } from '@/utils/links';

export function StoreSummary({ store }: { store: Store }): ReactElement {
  return (
    <Column>
      <Text variant="strong">{store.name}</Text>
      <Caption>{dotted(store.address, store.hours)}</Caption>
    </Column>
  );
}

export function StoreCard({ store }: { store: Store }): ReactElement {
  return (
    <Card look="quiet">
      <StoreSummary store={store} />
      <Row wrap style={styles.ways}>
        <View style={styles.way}>
          <Button
            small
            look="tinted"
            icon="navigate-outline"
            label="Directions"
            onPress={() => showDirections(store)}
          />
        </View>
        <View style={styles.way}>
          <Button
            small
            look="tinted"
            icon="call-outline"
            label="Call the store"
            onPress={() => dial(store.phone)}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { rowGap: space.sm },
  way: { flexGrow: 1, minWidth: '48%' },
});

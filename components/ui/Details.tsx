import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Row } from './Stack';
import { Caption, Text } from './Text';

/** Label and value rows. A row with no value is left out. */
export function Details({ rows }: { rows: Record<string, string | null | undefined> }): ReactElement {
  return (
    <Card>
      {Object.entries(rows)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} gap="lg" align="baseline">
            <Caption>{label}</Caption>
            <Text variant="small" weight="semibold" grow style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
});

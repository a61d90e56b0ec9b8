import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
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

export function SectionTitle({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <Row spread style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {aside ? <Caption>{aside}</Caption> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
  section: { paddingTop: space.xs },
});

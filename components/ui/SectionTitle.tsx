import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Row } from './Stack';
import { Caption, Text } from './Text';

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
  section: { paddingTop: space.xs },
});

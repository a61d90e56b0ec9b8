import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { type Source, useScrolling } from './useScrolling';

/** A page's content in the gutter. With a `source`, it pulls to refresh. */
export function Scroll({ source, children }: { source?: Source; children: ReactNode }): ReactElement {
  return (
    <ScrollView {...useScrolling(source)} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
});

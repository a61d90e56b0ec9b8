import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { colors, space } from '@/constants/theme';

/** Within this distance of the end, the view follows new messages. */
const FOLLOW_WITHIN = 120;

/** A thread that opens at its newest message, and keeps the reader's place when earlier ones load. */
export function Transcript({
  loadEarlier,
  children,
}: {
  loadEarlier?: () => void;
  children: ReactNode;
}): ReactElement {
  const view = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, height: 0, isFollowing: true, awaitsEarlier: false });

  function settle(height: number = place.current.height): void {
    const { offset, height: before, isFollowing, awaitsEarlier } = place.current;
    if (awaitsEarlier) view.current?.scrollTo({ y: offset + height - before, animated: false });
    else if (isFollowing) view.current?.scrollToEnd({ animated: false });
    place.current = { ...place.current, height, awaitsEarlier: false };
  }

  function showEarlier(): void {
    place.current.awaitsEarlier = true;
    loadEarlier?.();
  }

  return (
    <ScrollView
      ref={view}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_WITHIN;
        const isFollowing =
          isNearEnd || (place.current.isFollowing && contentOffset.y >= place.current.offset);
        place.current = { ...place.current, offset: contentOffset.y, isFollowing };
      }}
      onContentSizeChange={(_width, height) => settle(height)}
      onLayout={() => settle()}
      style={styles.view}
      contentContainerStyle={styles.content}
    >
      {loadEarlier && (
        <Column align="center">
          <Chip label="Show earlier messages" onPress={showEarlier} />
        </Column>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: colors.quiet },
  content: { gap: space.md, padding: space.lg },
});

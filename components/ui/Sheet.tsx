import { type ReactElement, type ReactNode, useEffect, useState, useDeferredValue } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  detail?: string;
  onClose: () => void;
  /** The solid button. */
  action?: ButtonProps;
  /** The tinted button's label. */
  closeLabel?: string;
  /** Takes the place of both buttons. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Rising({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(space.huge));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(drop, {
        toValue: 0,
        duration: isReduced ? 0 : 160,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [drop]);

  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom: bottom + space.lg, transform: [{ translateY: drop }] }]}
    >
      <View style={styles.handle} />
      {children}
    </Animated.View>
  );
}

/** Mount it to show it. For a second step, change its panel: iOS cannot open one as another closes. */
export function SheetFrame({
  title,
  onClose,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactElement {
  const insets = useSafeAreaInsets();
  // The scrim answers the tap, and the sheet rises once it is drawn.
  const isDrawn = useDeferredValue(true, false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.huge }]}
      >
        <Pressable aria-label="Dismiss" role="button" onPress={onClose} style={styles.outside} />
        {isDrawn && <Rising>{children}</Rising>}
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetPanel({
  title,
  detail,
  onClose,
  action,
  closeLabel = 'Close',
  footer,
  children,
}: SheetProps): ReactElement {
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Text variant="title" role="heading" numberOfLines={3}>
            {title}
          </Text>
          {detail ? <Text color="secondary">{detail}</Text> : null}
        </Column>
        {children}
      </ScrollView>
      <Column gap="sm" style={styles.footer}>
        {action && <Button {...action} />}
        {footer ?? <Button look="tinted" label={closeLabel} onPress={onClose} />}
      </Column>
    </>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetFrame {...props}>
      <SheetPanel {...props} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  outside: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.hairline,
  },
  content: { gap: space.lg, padding: space.lg, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
});

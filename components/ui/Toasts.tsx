import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, size, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

function toastCard({
  type,
  text1,
  text2,
  isVisible,
  onPress,
  hide,
}: ToastConfigParams<unknown>): ReactElement {
  return (
    <Touchable
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={() => {
        hide();
        onPress();
      }}
      style={[styles.toast, type === 'error' && styles.problem]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle' : text2 ? 'notifications' : 'checkmark-circle'}
        color="white"
      />
      <Column grow role="status" aria-live="polite">
        <Text variant="small" weight="semibold" color="white" numberOfLines={3}>
          {text1}
        </Text>
        {text2 ? (
          <Caption color="white" numberOfLines={2}>
            {text2}
          </Caption>
        ) : null}
      </Column>
    </Touchable>
  );
}

const config = { success: toastCard, error: toastCard };

/** At the top, where they never cover a screen's main button. */
export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: size.column - 2 * space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  problem: { backgroundColor: colors.danger },
});

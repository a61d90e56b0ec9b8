import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Caption } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useDevice';
import { dotted } from '@/utils/format';

export function OfflineStrip({ note }: { note?: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={16} color="caution" />
      <Caption weight="semibold" color="caution">
        {dotted('Offline', note)}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.cautionTint,
  },
});

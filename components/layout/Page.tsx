import { createContext, type ReactElement, type ReactNode, use, useDeferredValue } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/theme';
import { goBack } from '@/utils/goBack';
import { OfflineStrip } from './OfflineStrip';

/** The tab bar already keeps a page clear of the home bar. */
export const AboveTabBar = createContext(false);

interface Props {
  /** Text, or something drawn in its place. */
  title?: string | ReactElement;
  subtitle?: string;
  /** A page that was opened from another has a back button and a centred title. */
  back?: boolean;
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** What the offline strip adds on this page. */
  offlineNote?: string;
  children: ReactNode;
}

function Heading({ title, subtitle, back, actions }: Omit<Props, 'children'>): ReactElement {
  return (
    <Row spread style={styles.heading}>
      {back && <IconButton label="Back" icon="arrow-back" onPress={goBack} />}
      {typeof title === 'string' ? (
        <Column grow>
          <Text
            variant={back ? 'heading' : 'title'}
            role="heading"
            centered={back}
            numberOfLines={back ? 2 : 1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Caption centered={back} numberOfLines={2}>
              {subtitle}
            </Caption>
          ) : null}
        </Column>
      ) : (
        title
      )}
      <Row style={[styles.actions, back && styles.balancing]}>{actions}</Row>
    </Row>
  );
}

export function Page({ toolbar, footer, offlineNote, children, ...heading }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  // The heading answers the tap that opened the page, and the content follows in the next frame.
  const isOpen = useDeferredValue(true, heading.back === undefined);
  return (
    <View style={[styles.page, { paddingBottom: use(AboveTabBar) ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
        <OfflineStrip note={offlineNote} />
        {(heading.title ?? heading.back) ? <Heading {...heading} /> : null}
        {isOpen && toolbar ? (
          <Column gap="md" style={styles.toolbar}>
            {toolbar}
          </Column>
        ) : null}
        <Column grow>{isOpen && children}</Column>
        {isOpen && footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  heading: { minHeight: 66, paddingHorizontal: space.lg, paddingVertical: 10 },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
  balancing: { minWidth: size.touch },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});

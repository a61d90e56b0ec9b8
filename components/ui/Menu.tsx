import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { WaitingCount } from './WaitingCount';

export function MenuGroup({ caption, children }: { caption?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {caption && (
        <Text variant="overline" color="secondary" role="heading" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface LineProps {
  /** An icon's name, or a picture. */
  lead?: IconName | ReactElement;
  label: string;
  detail?: string;
  children?: ReactNode;
}

export function MenuLine({ lead, label, detail, children }: LineProps): ReactElement {
  return (
    <Row gap="md" style={styles.line}>
      {typeof lead === 'string' ? <Icon name={lead} size={22} color="green" /> : lead}
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {label}
        </Text>
        {detail ? <Caption numberOfLines={3}>{detail}</Caption> : null}
      </Column>
      {children}
    </Row>
  );
}

export function MenuLink({
  count,
  onPress,
  children,
  ...line
}: LineProps & { count?: number; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <MenuLine {...line}>
        {children}
        <WaitingCount count={count} />
        <Icon name="chevron-forward" size={18} color="hint" />
      </MenuLine>
    </Touchable>
  );
}

export function MenuSwitch({
  value,
  onChange,
  ...line
}: LineProps & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  return (
    <MenuLine {...line}>
      <Switch
        aria-label={line.label}
        value={value}
        onValueChange={onChange}
        hitSlop={space.md}
        trackColor={{ true: colors.green, false: colors.fieldEdge }}
        {...WHITE_THUMB}
      />
    </MenuLine>
  );
}

// The browser's switch has a second property for the thumb while it is on.
const WHITE_THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

const styles = StyleSheet.create({
  caption: { marginTop: space.sm, marginLeft: space.xs },
  group: { gap: 0, paddingVertical: 0, paddingHorizontal: space.lg, borderRadius: radius.sheet },
  line: { minHeight: size.menuRow, paddingVertical: space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function Callout({ tone, title, detail, icon = 'alert-circle-outline', action }: Props): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      gap="sm"
      style={[styles.callout, { backgroundColor: fill }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Column grow>
          <Text variant="small" weight="semibold" color={color}>
            {title}
          </Text>
          {detail ? <Caption color={color}>{detail}</Caption> : null}
        </Column>
      </Row>
      {action && <Button small look="white" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.card },
});

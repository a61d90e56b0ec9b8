import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface PromptProps {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Says where things stand and what to do next: an empty list, a failure, a step of signing in. */
export function Prompt({ icon, title, detail, tone, action, children }: PromptProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.prompt}>
      <IconDisc name={icon} size={72} tone={tone} />
      <Column gap="sm" style={styles.words}>
        <Text variant="title" role="heading" centered>
          {title}
        </Text>
        <Text color="secondary" centered>
          {detail}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: space.lg, paddingTop: space.xxxl, paddingBottom: space.md },
  action: { minWidth: 180 },
  words: { width: '100%', maxWidth: 340 },
});

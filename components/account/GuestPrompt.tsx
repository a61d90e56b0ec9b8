import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Prompt, type PromptProps } from '@/components/ui/Prompt';

export function GuestPrompt(props: Omit<PromptProps, 'action'>): ReactElement {
  return (
    <Prompt
      {...props}
      action={{ label: 'Sign in', icon: 'log-in-outline', onPress: () => router.push('/sign-in') }}
    />
  );
}

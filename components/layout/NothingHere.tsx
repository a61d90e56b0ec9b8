import type { ReactElement } from 'react';
import { Prompt } from '@/components/ui/Prompt';
import { goBack } from '@/utils/goBack';

export function NothingHere(): ReactElement {
  return (
    <Prompt
      icon="compass-outline"
      tone="neutral"
      title="Nothing here"
      detail="This link is out of date, or it belongs to another account."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

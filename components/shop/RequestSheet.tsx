import type { Product } from '@heartnote/domain/contracts/catalogue';
import { REQUEST_NOTE_LENGTH } from '@heartnote/domain/limits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ChangeSheet } from '@/components/layout/ChangeSheet';
import { Field } from '@/components/ui/Field';
import { useAskFor } from '@/hooks/useRequests';

export function RequestSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactElement {
  const [note, setNote] = useState('');
  const ask = useAskFor(product.id, {
    inline: true,
    onDone({ id }) {
      onClose();
      router.push(`/requested/${id}`);
    },
  });
  return (
    <ChangeSheet
      title={`Request ${product.name}`}
      detail="We will tell you when it is back in stock."
      action={{ label: 'Send request', onPress: () => ask.run(note) }}
      change={ask}
      onClose={onClose}
    >
      <Field
        label="Note for the store (optional)"
        multiline
        maxLength={REQUEST_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ChangeSheet>
  );
}

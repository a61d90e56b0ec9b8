import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form is about to create. Every retry sends the same one, until it is renewed. */
export function useClientId(): [id: string, renew: () => void] {
  const [id, setId] = useState(randomUUID);
  return [id, () => setId(randomUUID())];
}

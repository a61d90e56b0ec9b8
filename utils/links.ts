import { hasPosition } from '@heartnote/domain/boundary';
import type { Store } from '@heartnote/domain/contracts/stores';
import { formatPhone } from '@heartnote/domain/phone';
import { Linking, Platform } from 'react-native';
import { toastProblem } from './toast';

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    toastProblem(`This device cannot make calls. The number is ${formatPhone(phone)}`),
  );
}

export function showDirections(store: Store): void {
  const place = encodeURIComponent(hasPosition(store) ? `${store.lat},${store.lng}` : store.address);
  const url = Platform.OS === 'android' ? `geo:0,0?q=${place}` : `https://maps.apple.com/?daddr=${place}`;
  Linking.openURL(url).catch(() =>
    toastProblem(`This device has no maps app. The store is at ${store.address}`),
  );
}

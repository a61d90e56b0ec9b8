import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Biometrics, DevicePorts, Files, Keychain, Notifier } from '@/services/device/ports';
import { toast } from '@/utils/toast';
import { simulatedLocation } from './simulatedLocation';
import { useSimulation } from './simulation';

const keychain: Keychain = {
  read(secret) {
    const outcome = secret === 'biometricRefreshToken' ? useSimulation.getState().biometrics : 'work';
    if (outcome === 'cancelled') return Promise.reject(new Error('The prompt was cancelled'));
    return Promise.resolve(outcome === 'changed' ? null : localStorage.getItem(`dev.keychain.${secret}`));
  },
  write: (secret, value) => Promise.resolve(localStorage.setItem(`dev.keychain.${secret}`, value)),
  remove: (secret) => Promise.resolve(localStorage.removeItem(`dev.keychain.${secret}`)),
};

const biometrics: Biometrics = {
  kind: () => Promise.resolve('Face ID'),
  confirm: () => Promise.resolve(useSimulation.getState().biometrics !== 'cancelled'),
};

export const notificationListeners = new Set<Parameters<Notifier['onOpened']>[0]>();

const notifications: Notifier = {
  requestPermission: () => Promise.resolve(),
  pushToken: () => Promise.resolve({ platform: 'web', value: 'this-browser' }),
  show(title, body) {
    useSimulation.setState((shown) => ({ notifications: [...shown.notifications, { title, body }] }));
    return Promise.resolve();
  },
  reset: () => Promise.resolve(void useSimulation.setState({ notifications: [] })),
  onOpened(listener) {
    notificationListeners.add(listener);
    return () => notificationListeners.delete(listener);
  },
};

const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
  },
  shareCsv(name, csv) {
    const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    return Promise.resolve(Object.assign(document.createElement('a'), { href, download: name }).click());
  },
};

/** Left alone, the browser's barcode decoder would load from a CDN. */
async function serveDecoderLocally(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderFile).uri } });
}

/**
 * A phone keeps a covered screen laid out. The browser's stack collapses it instead,
 * whereupon a long list loses its place and draws every item in trying to fill no height.
 */
function keepCoveredScreensLaidOut(): void {
  const textContent =
    '[aria-hidden=true][style*="display: none"] { display: flex !important; content-visibility: hidden; pointer-events: none }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

/** Stand-ins for what a browser lacks. */
export function browserServices(): Omit<DevicePorts, 'apiUrl' | 'clock'> {
  void serveDecoderLocally();
  keepCoveredScreensLaidOut();
  return {
    keychain,
    biometrics,
    notifications,
    files,
    location: simulatedLocation(),
    crashReports: { report: console.error },
    openSettings: () => Promise.resolve(toast('On a phone, this opens Settings')),
  };
}

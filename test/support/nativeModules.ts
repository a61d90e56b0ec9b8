// The app's own code runs as it ships. Only the native modules under it are replaced, by `phone`'s.
const mockPhone = jest.requireActual('./phone');
globalThis.phone = mockPhone.phone;

jest.mock('@react-native-async-storage/async-storage', () => mockPhone.asyncStorage);
jest.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener: () => () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-local-authentication', () => mockPhone.localAuthentication);
jest.mock('expo-location', () => mockPhone.location);
jest.mock('expo-notifications', () => mockPhone.notifications);
jest.mock('expo-secure-store', () => mockPhone.secureStore);
jest.mock('expo-task-manager', () => mockPhone.taskManager);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

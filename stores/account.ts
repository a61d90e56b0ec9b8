import type { User } from '@heartnote/domain/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Saved {
  /** The last known profile, so that the app opens offline. */
  user: User | null;
  usesBiometrics: boolean;
  /** Identifies a guest's thread with the assistant. */
  guestId: string;
  agreedToAssistant: boolean;
}

interface AccountState extends Saved {
  /** `locked` means that the refresh token is on the phone, but could not be read yet. */
  phase: 'starting' | 'locked' | 'open';
  /** How the latest session began or ended in this run of the app. */
  lastChange: 'signedIn' | 'signedOut' | 'expired' | null;
  accessToken: string | null;
  refreshToken: string | null;
}

export const useAccount = create<AccountState>()(
  persist(
    (): AccountState => ({
      user: null,
      usesBiometrics: false,
      guestId: randomUUID(),
      agreedToAssistant: false,
      phase: 'starting',
      lastChange: null,
      accessToken: null,
      refreshToken: null,
    }),
    {
      name: 'heartnote.account',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Tokens belong in the keychain.
      partialize: ({ user, usesBiometrics, guestId, agreedToAssistant }): Saved => ({
        user,
        usesBiometrics,
        guestId,
        agreedToAssistant,
      }),
    },
  ),
);

export function useUser(): User | null {
  return useAccount(({ user }) => user);
}

export function useIsManager(): boolean {
  return useAccount(({ user }) => user?.role === 'manager');
}

export function useIsOnTeam(): boolean {
  return useAccount(({ user }) => Boolean(user?.storeId));
}

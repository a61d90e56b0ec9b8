import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The world as the dev control has set it. */
export interface Simulation {
  place: 'store' | 'away' | 'weakSignal';
  /** How the person answers when the system asks for their location. */
  locationAnswer: 'always' | 'whileUsing' | 'never';
  wasAskedForLocation: boolean;
  biometrics: 'work' | 'cancelled' | 'changed';
  /** How far the server's clock has been moved on. */
  aheadMs: number;
  notifications: { title: string; body: string }[];
}

export const useSimulation = create<Simulation>()(
  persist(
    (): Simulation => ({
      place: 'store',
      locationAnswer: 'always',
      wasAskedForLocation: false,
      biometrics: 'work',
      aheadMs: 0,
      notifications: [],
    }),
    {
      name: 'dev.simulation',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: (all) => ({ ...all, notifications: [] }),
    },
  ),
);

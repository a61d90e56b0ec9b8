import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Visit {
  chosenStoreId: string | null;
  /** A returning guest goes straight to Shop. */
  pastWelcome: boolean;
}

export const useVisit = create<Visit>()(
  persist((): Visit => ({ chosenStoreId: null, pastWelcome: false }), {
    name: 'heartnote.visit',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

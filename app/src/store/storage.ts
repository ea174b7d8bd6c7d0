import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type DeviceStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** A store that is kept on the device. A change of shape needs a new version and a migration. */
export function deviceStore<State>(
  name: string,
  version: number,
  initial: State,
): DeviceStore<State> {
  const key = `autocross.${name}`;
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(persist(() => initial, { name: key, version, storage }));
  // A save writes the whole store, so a browser tab that fell behind would undo another's work.
  if (Platform.OS === 'web') {
    window.addEventListener('storage', event => {
      if (event.key === key) void store.persist.rehydrate();
    });
  }
  return store;
}

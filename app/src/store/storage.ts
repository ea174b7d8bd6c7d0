import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type DeviceStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Turns one version's state into the next one's. */
type Migration = (stored: never) => unknown;

/**
 * A store that is kept on the device. A change of shape adds a migration to the end of the list,
 * which is the only way to raise the version, so no stored state is ever dropped.
 */
export function deviceStore<State>(
  name: string,
  initial: State,
  ...migrations: Migration[]
): DeviceStore<State> {
  const key = `autocross.${name}`;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version: migrations.length + 1,
      storage: createJSONStorage<State>(() => AsyncStorage),
      migrate: (stored, version) =>
        migrations
          .slice(version - 1)
          .reduce((state, next) => next(state as never), stored) as State,
    }),
  );
  // A save writes the whole store, so a browser tab that fell behind would undo another's work.
  if (Platform.OS === 'web') {
    window.addEventListener('storage', event => {
      if (event.key === key) void store.persist.rehydrate();
    });
    // A page that Back brings out of memory has missed those events.
    window.addEventListener('pageshow', event => {
      if (event.persisted) void store.persist.rehydrate();
    });
  }
  return store;
}

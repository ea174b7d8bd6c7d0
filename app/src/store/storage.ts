import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** The `persist` options of a device store. A change of shape needs a new version and `migrate`. */
export function storedAs<State, Stored = State>(
  name: string,
  version: number,
): PersistOptions<State, Stored> {
  return { name: `autocross.${name}`, version, storage: createJSONStorage(() => AsyncStorage) };
}

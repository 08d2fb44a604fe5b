import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { writeItem } from './writeItem';

export interface StoredValue<Value> {
  /** Resolves to null when the value is absent, unreadable or invalid. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** The format version is part of the key, so a release never overwrites a format that it does not know. */
export function defineStoredValue<Value>(
  name: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const key = `cabot/${name}/v${version}`;
  return {
    async read() {
      try {
        const json = await AsyncStorage.getItem(key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch (error) {
        console.warn(`Ignored the unreadable stored value ${key}`, error);
        return null;
      }
    },
    write: (value) => writeItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

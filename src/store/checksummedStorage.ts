import { str as computeCrc32 } from 'crc-32';
import type { KeyValueStorage } from '../services/device/deviceServices';

/** Prefixes each value with its checksum. A damaged value reads as absent, so it is loaded afresh. */
export function createChecksummedStorage(storage: KeyValueStorage): KeyValueStorage {
  const addChecksum = (value: string) => `${computeCrc32(value)}:${value}`;
  return {
    async getItem(key) {
      const stored = await storage.getItem(key);
      const value = stored?.slice(stored.indexOf(':') + 1) ?? '';
      return stored === addChecksum(value) ? value : null;
    },
    setItem: (key, value) => storage.setItem(key, addChecksum(value)),
    removeItem: key => storage.removeItem(key),
  };
}

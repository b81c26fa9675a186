import type { KeyValueStorage } from '@/services/deviceServices';
import type { FileService } from '@/services/fileService';
import { removeKeys } from '@/stores/storageKeys';

const KEY_PREFIX = 'cuspid.dev.files/';

/** Keeps each file as one entry of `storage`. */
export function createKeyValueFiles(storage: KeyValueStorage): FileService {
  return {
    readFile: (fileName) => storage.getItem(KEY_PREFIX + fileName),
    writeFile: (fileName, content) => storage.setItem(KEY_PREFIX + fileName, content),
    async appendToFile(fileName, content) {
      const key = KEY_PREFIX + fileName;
      await storage.setItem(key, ((await storage.getItem(key)) ?? '') + content);
    },
    deleteFile: (fileName) => storage.removeItem(KEY_PREFIX + fileName),
    deleteAllFiles: () => removeKeys(storage, KEY_PREFIX),
  };
}

import type { KeyValueStorage } from '@/services/deviceServices';

// Android cannot read an entry above about 2 MB. A UTF-16 unit takes at most 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 500_000;

const CHUNK_KEY_SUFFIX = /#\d+$/;

/** Stores the chunk count at `key`, and the chunks at `key#0`, `key#1` and so on. */
export async function writeChunkedValue(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  const previousKeys = await listChunkKeys(storage, key);
  const entries = splitIntoChunks(value).map((chunk, index): [string, string] => [`${key}#${index}`, chunk]);
  await storage.multiSet([...entries, [key, String(entries.length)]]);
  if (previousKeys.length > entries.length) await storage.multiRemove(previousKeys.slice(entries.length));
}

export async function readChunkedValue(storage: KeyValueStorage, key: string): Promise<string> {
  const chunkKeys = await listChunkKeys(storage, key);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
  return chunks.join('');
}

export async function removeChunkedValue(storage: KeyValueStorage, key: string): Promise<void> {
  await storage.multiRemove([key, ...(await listChunkKeys(storage, key))]);
}

export function isChunkKey(key: string): boolean {
  return CHUNK_KEY_SUFFIX.test(key);
}

async function listChunkKeys(storage: KeyValueStorage, key: string): Promise<string[]> {
  const chunkCount = Number(await storage.getItem(key));
  return Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair is not valid text, and native storage would replace it.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read a row of over 2 MB, and a character takes up to three bytes. */
const CHUNK_LENGTH = 500_000;

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

function chunksOf(text: string): string[] {
  if (text.length <= CHUNK_LENGTH) return [text];
  const splitsAnEmoji = /[\udc00-\udfff]/.test(text.charAt(CHUNK_LENGTH));
  const end = splitsAnEmoji ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...chunksOf(text.slice(end))];
}

async function chunkKeysOf(key: string): Promise<string[]> {
  return Array.from({ length: Number(await AsyncStorage.getItem(key)) }, (_, index) => `${key}.${index}`);
}

/** Stores long texts in several rows, and refuses one of more than `maxBytes`. */
export function chunkedStorage(maxBytes: number): TextStorage {
  return {
    async getItem(key) {
      const chunks = await Promise.all(
        (await chunkKeysOf(key)).map((chunkKey) => AsyncStorage.getItem(chunkKey)),
      );
      return chunks.join('') || null;
    },

    async setItem(key, value) {
      if (new TextEncoder().encode(value).length > maxBytes) {
        throw new RangeError('Too large to keep on the phone');
      }
      const rows = chunksOf(value).map((chunk, index): [string, string] => [`${key}.${index}`, chunk]);
      const leftOver = (await chunkKeysOf(key)).slice(rows.length);
      await AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
      if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver);
    },

    removeItem: async (key) => AsyncStorage.multiRemove([key, ...(await chunkKeysOf(key))]),
  };
}

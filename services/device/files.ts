import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './ports';

export const files: Files = {
  async pick() {
    // Any type, because Android gives CSV files several and would grey some of them out.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, read: () => file.arrayBuffer() };
  },

  async shareCsv(name, csv) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};

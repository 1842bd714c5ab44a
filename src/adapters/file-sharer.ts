import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services/device';

export const fileSharer: FileSharer = {
  async shareFile({ name, mimeType, text }) {
    // The file stays in the cache, because the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/device';

export const filePicker: FilePicker = {
  async pickFile() {
    // There is no type filter, because phones report CSV and GeoJSON under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // On iOS, `file.text()` throws for text that is not UTF-8, which the importer can explain.
    const readText = async () => new TextDecoder().decode(await file.bytes());
    return { name: asset.name, sizeBytes: file.size, readText };
  },
};

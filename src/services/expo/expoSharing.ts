import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedDocument, SharingService } from '../sharingService';

const A4_SIZE_POINTS = { width: 595, height: 842 };

const FILE_TYPES: Record<SharedDocument['format'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const expoSharing: SharingService = {
  async shareDocument({ baseName, format, content }) {
    const file = new File(getDirectory(), `${baseName.replace(/[^\w-]+/g, '-').slice(0, 100)}.${format}`);
    file.create({ intermediates: true, overwrite: true });
    if (format === 'pdf') {
      const { uri } = await printToFileAsync({ html: content, ...A4_SIZE_POINTS });
      await new File(uri).move(file, { overwrite: true });
    } else {
      await file.write(content);
    }
    // The file stays: on Android the receiving app may read it after `shareAsync` resolves.
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
  async deleteSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedDocument, SharingService } from '../sharingService';

const MAX_BASE_NAME_LENGTH = 100;

const A4_SIZE_POINTS = { width: 595, height: 842 };

// Only iOS reads this option. Android takes the margins from the document's `@page` rule.
const MARGINS_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

const FILE_TYPES: Record<SharedDocument['format'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Keeps unaccented letters and digits, which every file system and receiving app accepts. */
function sanitiseBaseName(baseName: string): string {
  const words = baseName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/\w+/g);
  return words?.join('-').slice(0, MAX_BASE_NAME_LENGTH) ?? 'cuspid';
}

export const expoSharing: SharingService = {
  async shareDocument({ baseName, format, content }) {
    const file = new File(getDirectory(), `${sanitiseBaseName(baseName)}.${format}`);
    file.create({ intermediates: true, overwrite: true });
    if (format === 'pdf') {
      const { uri } = await printToFileAsync({ html: content, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
      await new File(uri).move(file, { overwrite: true });
    } else {
      file.write(content);
    }
    // The file stays: on Android the receiving app may read it after `shareAsync` resolves.
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
  async deleteSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};

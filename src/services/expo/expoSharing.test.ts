import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoSharing } from './expoSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

/** Makes `printToFileAsync` write a file in its own directory, as the native module does. Returns its URI. */
function mockPrintedFile(content: string) {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file.uri;
}

afterEach(() => expoSharing.deleteSharedFiles());

test.each([
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['ics', 'text/calendar', 'com.apple.ical.ics'],
] as const)('%s content is shared as a file of type %s', async (format, mimeType, UTI) => {
  await expoSharing.shareDocument({ baseName: 'sydney', format, content: 'Zoë' });

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(`/sydney.${format}$`), { mimeType, UTI });
  expect(await getSharedFile().text()).toBe('Zoë');
});

test('HTML is printed on A4 with margins', async () => {
  mockPrintedFile('%PDF');

  await expoSharing.shareDocument({ baseName: 'certificate', format: 'pdf', content: '<p>CPD</p>' });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>CPD</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('the printed file is moved to its shared name', async () => {
  const printedUri = mockPrintedFile('%PDF');

  await expoSharing.shareDocument({ baseName: 'certificate', format: 'pdf', content: '<p>CPD</p>' });

  expect(getSharedFile().name).toBe('certificate.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
  expect(new File(printedUri).exists).toBe(false);
});

test('a second export replaces the first', async () => {
  await expoSharing.shareDocument({ baseName: 'leads', format: 'csv', content: 'first export' });

  await expoSharing.shareDocument({ baseName: 'leads', format: 'csv', content: 'second' });

  expect(await getSharedFile().text()).toBe('second');
});

test.each([
  ['Crowns/bridges: what next?', 'Crowns-bridges-what-next.ics'],
  ['Meeting with Zoë Nguyễn', 'Meeting-with-Zoe-Nguyen.ics'],
  ['王伟', 'cuspid.ics'],
  ['a'.repeat(300), `${'a'.repeat(100)}.ics`],
])('the base name at index %# becomes a safe file name', async (baseName, expectedName) => {
  await expoSharing.shareDocument({ baseName, format: 'ics', content: '' });

  expect(getSharedFile().uri).toBe(new File(new Directory(Paths.cache, 'exports'), expectedName).uri);
});

test('deleteSharedFiles deletes an exported file', async () => {
  await expoSharing.shareDocument({ baseName: 'leads', format: 'csv', content: 'Liam Walsh' });

  await expoSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

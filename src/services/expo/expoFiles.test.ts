import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoFiles } from './expoFiles';

const DIRECTORY_WITHOUT_BACKUP = Platform.OS === 'ios' ? Paths.cache : Paths.document;

// jest-expo replaces the native module with the in-memory file system that expo-file-system ships.
afterEach(() => expoFiles.deleteAllFiles());

test('readFile returns null for a file that does not exist', async () => {
  expect(await expoFiles.readFile('roster')).toBeNull();
});

test('writeFile replaces the content and leaves no temporary file', async () => {
  await expoFiles.writeFile('roster', 'first');

  await expoFiles.writeFile('roster', 'Zoë Nguyễn');

  expect(await expoFiles.readFile('roster')).toBe('Zoë Nguyễn');
  expect(new Directory(DIRECTORY_WITHOUT_BACKUP, 'user-data').list()).toHaveLength(1);
});

test('a failed writeFile keeps the previous content', async () => {
  await expoFiles.writeFile('roster', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(expoFiles.writeFile('roster', 'second')).rejects.toThrow('No space left on device');

  expect(await expoFiles.readFile('roster')).toBe('first');
});

test('appendToFile keeps the existing content', async () => {
  await expoFiles.writeFile('roster', 'first');

  await expoFiles.appendToFile('roster', '\nsecond');

  expect(await expoFiles.readFile('roster')).toBe('first\nsecond');
});

test('deleteFile can be repeated', async () => {
  await expoFiles.writeFile('roster', 'first');

  await expoFiles.deleteFile('roster');
  await expoFiles.deleteFile('roster');

  expect(await expoFiles.readFile('roster')).toBeNull();
});

test('deleteAllFiles deletes every file', async () => {
  await expoFiles.writeFile('sydney', 'first');
  await expoFiles.writeFile('melbourne', 'second');

  await expoFiles.deleteAllFiles();

  expect(await Promise.all(['sydney', 'melbourne'].map(expoFiles.readFile))).toEqual([null, null]);
});

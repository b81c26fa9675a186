import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileService } from '../fileService';

function getDirectory(): Directory {
  // A roster must not outlive its event in a backup. iOS backs up documents; Android backups are disabled.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'user-data');
}

export const expoFiles: FileService = {
  async readFile(fileName) {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file.text() : null;
  },
  async writeFile(fileName, content) {
    // An interrupted write leaves the previous version intact.
    const temporaryFile = new File(getDirectory(), `${fileName}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    await temporaryFile.move(new File(getDirectory(), fileName), { overwrite: true });
  },
  async appendToFile(fileName, content) {
    // On iOS, `File.write` appends through an API that raises an Objective-C exception when the disk is full.
    const handle = new File(getDirectory(), fileName).open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(content));
    } finally {
      handle.close();
    }
  },
  async deleteFile(fileName) {
    const file = new File(getDirectory(), fileName);
    if (file.exists) file.delete();
  },
  async deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};

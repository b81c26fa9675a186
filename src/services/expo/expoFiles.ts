import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../fileService';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'user-data');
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
    new File(getDirectory(), fileName).write(content, { append: true });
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

/** Private files, for values too large for key-value storage. Sign-out deletes all of them. */
export interface FileService {
  /** Returns null when the file does not exist. */
  readFile(fileName: string): Promise<string | null>;
  writeFile(fileName: string, content: string): Promise<void>;
  /** The file must exist. An interrupted call can leave part of `content` in it. */
  appendToFile(fileName: string, content: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

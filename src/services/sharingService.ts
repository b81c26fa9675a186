export interface SharedDocument {
  /** File name without an extension. */
  baseName: string;
  format: 'csv' | 'ics' | 'pdf';
  /** The file's text or, for `pdf`, the HTML to print. */
  content: string;
}

export interface SharingService {
  /** Opens the system share sheet. */
  shareDocument(document: SharedDocument): Promise<void>;
  /** Deletes the temporary files that `shareDocument` wrote. */
  deleteSharedFiles(): Promise<void>;
}

import type { SharedDocument, SharingService } from '@/services/sharingService';

export class FakeSharing implements SharingService {
  documents: SharedDocument[] = [];

  async shareDocument(document: SharedDocument) {
    this.documents.push(document);
  }

  async deleteSharedFiles() {
    this.documents = [];
  }
}

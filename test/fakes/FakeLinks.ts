import type { LinkService } from '@/services/linkService';

import { Emitter } from '../../dev/standIns/Emitter';

export class FakeLinks implements LinkService {
  launchPath: string | null = null;

  private readonly paths = new Emitter<string>();

  async getLaunchPath() {
    return this.launchPath;
  }

  onLinkOpen(listener: (path: string) => void) {
    return this.paths.addListener(listener);
  }

  openLink(path: string) {
    this.paths.emitValue(path);
  }
}

import type { DisplayService } from '@/services/deviceServices';

export class FakeDisplay implements DisplayService {
  isBrightnessRaised = false;
  private readonly keepAwakeTags = new Set<string>();

  get isKeptAwake() {
    return this.keepAwakeTags.size > 0;
  }

  async raiseBrightness() {
    this.isBrightnessRaised = true;
  }

  async restoreBrightness() {
    this.isBrightnessRaised = false;
  }

  async setKeepAwake(tag: string, isActive: boolean) {
    if (isActive) this.keepAwakeTags.add(tag);
    else this.keepAwakeTags.delete(tag);
  }
}

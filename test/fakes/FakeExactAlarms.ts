import type { ExactAlarmService } from '@/services/exactAlarmService';

export class FakeExactAlarms implements ExactAlarmService {
  openCount = 0;

  async hasOpenedSettings() {
    return this.openCount > 0;
  }

  async openSettings() {
    this.openCount += 1;
  }
}

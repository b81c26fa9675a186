import { MS_PER_SECOND } from '@/constants/time';

export const REPEAT_WINDOW_MS = 2 * MS_PER_SECOND;

/** The camera reports a QR code in every frame. It counts again only after `REPEAT_WINDOW_MS` out of view. */
export class RepeatFrameFilter {
  private readonly lastFrameTimes = new Map<string, number>();

  isRepeat(payload: string, frameTime: number): boolean {
    const lastFrameTime = this.lastFrameTimes.get(payload);
    return lastFrameTime !== undefined && frameTime - lastFrameTime < REPEAT_WINDOW_MS;
  }

  recordFrame(payload: string, frameTime: number): void {
    for (const recordedPayload of this.lastFrameTimes.keys()) {
      if (!this.isRepeat(recordedPayload, frameTime)) this.lastFrameTimes.delete(recordedPayload);
    }
    this.lastFrameTimes.set(payload, frameTime);
  }
}

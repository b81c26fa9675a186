import type { Unsubscribe } from '@/types/device';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitValue(value: Value): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

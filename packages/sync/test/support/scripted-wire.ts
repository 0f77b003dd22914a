import { EventEmitter } from 'node:events';
import type { Wire } from '../../src';

/** A socket whose far end is the test. */
export class ScriptedWire implements Wire {
  readonly emitted: { event: string; payload: unknown; acknowledge?: (ack: unknown) => void }[] =
    [];
  isReachable = true;
  refusal: object | null = null;
  attempts = 0;

  private isConnected = false;
  private readonly listeners = new EventEmitter();

  connect() {
    this.attempts++;
    queueMicrotask(() => {
      this.isConnected = this.isReachable && !this.refusal;
      if (this.isConnected) this.receive('connect');
      else this.receive('connect_error', { data: this.refusal ?? undefined });
    });
  }

  disconnect() {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.receive('disconnect');
  }

  on(event, listener) {
    this.listeners.on(event, listener);
  }

  emit(event, payload, acknowledge) {
    this.emitted.push({ event, payload, acknowledge });
  }

  receive(event: string, payload?: unknown) {
    this.listeners.emit(event, payload);
  }

  cut() {
    this.isReachable = false;
    this.disconnect();
  }

  payloads(event: string) {
    return this.emitted.filter((entry) => entry.event === event).map(({ payload }) => payload);
  }
}

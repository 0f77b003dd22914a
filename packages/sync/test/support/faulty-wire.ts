import { setTimeout as sleep } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import { WIRE_OPTIONS, type Wire } from '../../src';

export type Fault = 'pass' | 'drop' | 'double' | 'delay';

const DELAY_MS = 25;

/** Deals out a repeating script of faults, until the weather clears. */
export class Weather {
  private script: Fault[] = [];
  private turn = 0;
  private readonly delays: Promise<void>[] = [];

  turnTo(script: Fault[]) {
    this.script = script;
  }

  /** Does, or fails to do, one delivery. Returns false if it was dropped. */
  carry(deliver: () => void): boolean {
    const fault = this.script[this.turn++ % this.script.length] ?? 'pass';
    if (fault === 'pass' || fault === 'double') deliver();
    if (fault === 'delay' || fault === 'double') this.delays.push(sleep(DELAY_MS).then(deliver));
    return fault !== 'drop';
  }

  /** An HTTP answer that arrives late, and so stale, or not at all. */
  carryAnswer<Body>(body: Body): Promise<Body> {
    return new Promise((resolve, reject) => {
      if (!this.carry(() => resolve(body))) reject(new Error('The answer was lost'));
    });
  }

  async clear() {
    this.script = [];
    await Promise.all(this.delays);
  }
}

/** A real socket whose sends, events and acknowledgements pass through the weather. */
export class FaultyWire implements Wire {
  isUnplugged = false;
  /** An event vanished on this connection. Only a later event can reveal that. */
  hasDroppedEvent = false;

  private readonly socket: Socket;

  constructor(
    url: string,
    token: string,
    private readonly weather: Weather,
  ) {
    this.socket = io(url, { ...WIRE_OPTIONS, auth: { token } });
    this.socket.on('connect', () => (this.hasDroppedEvent = false));
  }

  connect() {
    if (!this.isUnplugged) this.socket.connect();
  }

  disconnect() {
    this.socket.disconnect();
  }

  on(event, listener) {
    if (/connect/.test(event)) return this.socket.on(event, listener);
    return this.socket.on(event, (payload) => {
      if (!this.weather.carry(() => listener(payload))) this.hasDroppedEvent = true;
    });
  }

  emit(event, payload, acknowledge) {
    if (!acknowledge) return this.socket.emit(event, payload);
    // On a real link, a send or its acknowledgement is lost only when the connection goes with it.
    const carryOrBreak = (deliver) => this.weather.carry(deliver) || this.disconnect();
    return carryOrBreak(() =>
      this.socket.emit(event, payload, (ack) => carryOrBreak(() => acknowledge(ack))),
    );
  }
}

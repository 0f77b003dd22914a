import { EventEmitter } from 'node:events';
import type { ServerEvents } from '../context';
import type { NodeBus } from './node-bus';

/** An emitter whose events are heard on every node. */
export function sharedEvents(bus: NodeBus | null): EventEmitter<ServerEvents> {
  const events: EventEmitter = new EventEmitter();
  const emitHere = events.emit.bind(events);
  bus?.subscribe('event', (event: [string, ...unknown[]]) => emitHere(...event));
  events.emit = (...event) => {
    bus?.publish('event', event);
    return emitHere(...event);
  };
  return events as EventEmitter<ServerEvents>;
}

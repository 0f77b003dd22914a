import type { Namespace } from 'socket.io';
import type { NodeBus } from '../cluster/node-bus';

type Packet = Parameters<Namespace['adapter']['broadcast']>[0];
type Broadcast = [packet: Packet, rooms: string[], except: string[]];

/** What is emitted to a room reaches its sockets here at once, and elsewhere by the bus. */
export function shareRooms(
  { adapter, name }: Pick<Namespace, 'adapter' | 'name'>,
  bus: NodeBus,
): void {
  const topic = `broadcast ${name}`;
  const broadcastHere = adapter.broadcast.bind(adapter);
  bus.subscribe(topic, ([packet, rooms, except]: Broadcast) =>
    broadcastHere(packet, { rooms: new Set(rooms), except: new Set(except) }),
  );
  adapter.broadcast = (packet, options) => {
    if (!options.flags?.local)
      bus.publish(topic, [packet, [...options.rooms], [...(options.except ?? [])]]);
    broadcastHere(packet, options);
  };
}

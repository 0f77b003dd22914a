import { connect, createServer, type Socket } from 'node:net';
import { listenOnFreePort } from './loopback';

type Direction = 'to-server' | 'to-client';

/**
 * A TCP proxy that stands for the network between a browser and the server.
 * The browser's own offline mode is no substitute, because it leaves WebSockets open.
 */
export class NetworkLink {
  url = '';
  /** Set once the server, which must first be told this link's address, is listening. */
  serverPort = 0;
  private readonly listener = createServer({ noDelay: true }, (client) => this.accept(client));
  private readonly sockets = new Set<Socket>();
  /** A stream that lost bytes is of no more use, so it ends when the link is restored. */
  private readonly damaged = new Set<Socket>();
  private dropped: Direction[] = [];
  private isCut = false;

  static async open(): Promise<NetworkLink> {
    const link = new NetworkLink();
    link.url = `http://127.0.0.1:${await listenOnFreePort(link.listener)}`;
    return link;
  }

  /** Ends every connection and refuses new ones. */
  cut(): void {
    this.isCut = true;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Loses what travels one way. Dropping `to-client` stores a send and loses its answer. */
  drop(direction: Direction): void {
    this.dropped = [direction];
  }

  /** Loses everything, while connections seem to stay open. */
  blackHole(): void {
    this.dropped = ['to-server', 'to-client'];
  }

  restore(): void {
    this.isCut = false;
    this.dropped = [];
    for (const socket of this.damaged) socket.destroy();
    this.damaged.clear();
  }

  close(): void {
    this.cut();
    this.listener.close();
  }

  private accept(client: Socket): void {
    if (this.isCut) return void client.resetAndDestroy();
    const server = connect({ host: '127.0.0.1', port: this.serverPort, noDelay: true });
    this.forward(client, server, 'to-server');
    this.forward(server, client, 'to-client');
  }

  private forward(from: Socket, to: Socket, direction: Direction): void {
    const deliver = (action: () => void): void => {
      if (this.dropped.includes(direction)) this.damaged.add(from).add(to);
      else action();
    };
    this.sockets.add(from);
    from.on('data', (bytes) => deliver(() => to.write(bytes)));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      this.sockets.delete(from);
      deliver(() => to.end());
    });
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface Answer {
  status: number;
  headers?: Record<string, string>;
}

/** A stand-in for Slack's incoming webhooks, on loopback. */
export class WebhookReceiver {
  /** Every payload's text, the refused ones included. */
  readonly texts: string[] = [];
  /** Used up one a call. After them it answers 200. */
  readonly nextAnswers: Answer[] = [];

  private readonly server = createServer(async (request, response) => {
    const { text } = (await json(request)) as { text: string };
    const { status, headers } = this.nextAnswers.shift() ?? { status: 200 };
    this.texts.push(text);
    response.writeHead(status, headers).end(status === 200 ? 'ok' : 'invalid_payload');
  });

  static async open(): Promise<WebhookReceiver> {
    const receiver = new WebhookReceiver();
    await once(receiver.server.listen(0, '127.0.0.1'), 'listening');
    return receiver;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/services/secret-path`;
  }

  /** Each post's heading and quote, on one line. */
  get posts(): string[] {
    return this.texts
      .flatMap((text) => text.split('\n\n'))
      .map((post) => post.split('\n').slice(0, 2).join(' / '));
  }

  close(): void {
    this.server.close().closeAllConnections();
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface Call {
  q: string;
  source: string;
  target: string;
  api_key?: string;
}

/** Speaks LibreTranslate's `POST /translate`, and marks a text instead of translating it. */
export class LibreTranslateStandIn {
  url = '';
  readonly calls: Call[] = [];
  /** A number is answered as that HTTP status. */
  answer: (call: Call) => string | number | Promise<string | number> = ({ q, source, target }) =>
    `${source}→${target} ${q}`;

  private readonly listener = createServer((request, response) => {
    void json(request).then(async (body) => {
      const call = body as Call;
      this.calls.push(call);
      const answer = request.url === '/translate' ? await this.answer(call) : 404;
      const isText = typeof answer === 'string';
      response.writeHead(isText ? 200 : answer, { 'content-type': 'application/json' });
      response.end(JSON.stringify(isText ? { translatedText: answer } : { error: 'Refused' }));
    });
  });

  static async start(): Promise<LibreTranslateStandIn> {
    const standIn = new LibreTranslateStandIn();
    await once(standIn.listener.listen(0, '127.0.0.1'), 'listening');
    standIn.url = `http://127.0.0.1:${(standIn.listener.address() as AddressInfo).port}`;
    return standIn;
  }

  /** Keeps the answers to these calls back until the returned function is called. */
  hold(isHeld: (call: Call) => boolean = () => true): () => void {
    const { answer } = this;
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.answer = async (call) => {
      if (isHeld(call)) await released;
      return answer(call);
    };
    return release;
  }

  close(): void {
    this.listener.close();
    this.listener.closeAllConnections();
  }
}

import { createServer } from 'node:http';
import { listenOnFreePort } from './loopback';

/** The server is on 127.0.0.1, so a browser takes this for another site. */
export const SHOP_DOMAIN = 'localhost';

export interface ShopPage {
  head?: string;
  body?: string;
  headers?: Record<string, string>;
}

/** Someone else's website. Every path is a page that ends with the snippet. */
export class Shop {
  url = '';
  private page: ShopPage = {};
  private readonly files = new Map<string, { type: string; content: string | Buffer }>();

  private readonly listener = createServer((request, response) => {
    const file = this.files.get(request.url ?? '');
    const type = file?.type ?? 'text/html; charset=utf-8';
    response.writeHead(200, { 'content-type': type, ...this.page.headers });
    response.end(file?.content ?? this.html());
  });

  private constructor(private readonly snippet: string) {}

  static async with(snippet: string): Promise<Shop> {
    const shop = new Shop(snippet);
    shop.url = `http://${SHOP_DOMAIN}:${await listenOnFreePort(shop.listener)}`;
    return shop;
  }

  setPage(page: ShopPage): void {
    this.page = page;
  }

  /** Serves a stylesheet, script or picture, and returns its address. */
  addFile(path: string, type: string, content: string | Buffer): string {
    this.files.set(path, { type, content });
    return this.url + path;
  }

  close(): void {
    this.listener.close();
    this.listener.closeAllConnections();
  }

  private html(): string {
    const { head = '', body = '<main><h1>Linen shirts</h1></main>' } = this.page;
    return `<!doctype html>
      <html lang="en">
        <head>
          <title>Shop</title>
          <meta name="viewport" content="width=device-width, initial-scale=1">
          ${head}
        </head>
        <body>${body}${this.snippet}</body>
      </html>`;
  }
}

import type { CatalogSource, FileImport, NewSource, Page, Product } from '@live-chat/protocol';
import { onTestFinished, vi } from 'vitest';
import { startTestServer } from './test-server';

/** The owner of a site on a server of its own, which may call loopback unless told otherwise. */
export async function startCatalogOwner(
  env: Record<string, string> = { ALLOW_PRIVATE_URLS: 'true' },
) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const user = await server.signIn();
  const site = await server.createSite(user);
  const token = user.sessionToken;
  const path = `/sites/${site.id}/sources`;

  const sources = async () =>
    (await server.call<Page<CatalogSource>>('GET', path, { token })).items;
  const settled = (id: string) =>
    vi.waitFor(
      async () => {
        const source = (await sources()).find((other) => other.id === id);
        if (source?.status !== 'ready' && source?.status !== 'error') throw new Error('Not yet');
        return source;
      },
      { timeout: 60_000 },
    );

  return {
    server,
    user,
    site,
    token,
    path,
    sources,
    async connect(body: NewSource) {
      return settled((await server.call<CatalogSource>('POST', path, { token, body })).id);
    },
    async sync({ id }: CatalogSource) {
      await server.call('POST', `${path}/${id}/sync`, { token });
      return settled(id);
    },
    upload(content: string | Uint8Array<ArrayBuffer>, name = 'products.csv') {
      const body = new FormData();
      body.set('file', new File([content], name));
      return server.request<FileImport>('POST', `${path}/file`, { token, body });
    },
    async products() {
      const products: Product[] = [];
      for (let query: string | null = ''; query !== null;) {
        const address: string = `/sites/${site.id}/products?limit=100${query}`;
        const { items, nextCursor } = await server.call<Page<Product>>('GET', address, { token });
        products.push(...items);
        query = nextCursor && `&cursor=${nextCursor}`;
      }
      return products;
    },
  };
}

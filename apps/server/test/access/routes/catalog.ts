import type { Site } from '@live-chat/protocol';
import { siteOwner, siteTeam, type Rules } from '../rules';
import type { World } from '../world';

const PRODUCT = 'Unreleased linen shirt';

function productFile(): FormData {
  const body = new FormData();
  body.set('file', new File([`title,price\n${PRODUCT},49`], 'products.csv'));
  return body;
}

/** This server's own address, which the default settings refuse to call. */
const website = ({ server }: World) => ({ kind: 'website', url: server.url });

async function addSource(world: World): Promise<string> {
  const path = `/sites/${world.site.id}/sources`;
  return (await world.asOwner<{ id: string }>('POST', path, website(world))).id;
}

/** Each file is read by a new process, so a world gets only one. */
const stocked = new WeakSet<World>();

export const CATALOG_RULES: Rules = {
  'GET /sites/:siteId/sources': [
    siteTeam('sees'),
    async (world) => ({ path: `/sites/${world.site.id}/sources`, secret: await addSource(world) }),
  ],
  'GET /sites/:siteId/products': [
    siteTeam('sees'),
    async (world) => {
      const site = `/sites/${world.site.id}`;
      if (!stocked.has(world)) await world.asOwner('POST', `${site}/sources/file`, productFile());
      stocked.add(world);
      return { path: `${site}/products`, secret: PRODUCT };
    },
  ],
  'POST /sites/:siteId/sources/file': [
    siteOwner(200),
    ({ site }) => ({ path: `/sites/${site.id}/sources/file`, body: productFile() }),
  ],
  'POST /sites/:siteId/sources': [
    siteOwner(200),
    (world) => ({ path: `/sites/${world.site.id}/sources`, body: website(world) }),
  ],
  'POST /sites/:siteId/sources/:sourceId/sync': [
    siteOwner(200),
    async (world) => ({ path: `/sites/${world.site.id}/sources/${await addSource(world)}/sync` }),
  ],
  'DELETE /sites/:siteId/sources/:sourceId': [
    siteOwner(204),
    async (world) => ({ path: `/sites/${world.site.id}/sources/${await addSource(world)}` }),
  ],
  'DELETE /sites/:siteId/sources/:sourceId?of another site': [
    siteOwner(404),
    async (world) => {
      const { asOwner, site } = world;
      const other = await asOwner<Site>('POST', '/sites', { name: 'Spare' });
      return { path: `/sites/${site.id}/sources/${await addSource({ ...world, site: other })}` };
    },
  ],
};

interface StoreVariant {
  price: string;
  availableForSale: boolean;
  inventoryQuantity: number | null;
  inventoryItem: { tracked: boolean };
}

export function variant(price: string, quantity: number | null = 5): StoreVariant {
  return {
    price,
    availableForSale: quantity === null || quantity > 0,
    inventoryQuantity: quantity ?? 0,
    inventoryItem: { tracked: quantity !== null },
  };
}

/** A product with the fields of Shopify's Admin API, and all of its variants. */
export function storeProduct(number: number, changes: object = {}) {
  return {
    id: `gid://shopify/Product/${number}`,
    title: `Linen shirt ${number}`,
    handle: `linen-shirt-${number}`,
    descriptionHtml: '<p>Light &amp; cool</p>',
    vendor: 'Linen & Co',
    productType: 'Shirts',
    tags: ['summer'],
    status: 'ACTIVE',
    publishedAt: '2020-01-01T00:00:00Z' as string | null,
    onlineStoreUrl: null as string | null,
    hasOnlyDefaultVariant: true,
    options: [{ values: ['Default Title'] }],
    featuredMedia: { preview: { image: { url: `https://linen.test/${number}.jpg` } } },
    variants: [variant('49.00')],
    ...changes,
  };
}

export const storeProducts = (count: number) =>
  Array.from({ length: count }, (_, index) => storeProduct(index + 1));

/** One page of a connection, of the size that the document asks for. */
export function connection<Node>(all: Node[], field: string, query: string, after?: string | null) {
  const start = Number(after ?? 0);
  const end = start + Number(new RegExp(`${field}\\(first: (\\d+)`).exec(query)?.[1]);
  const pageInfo = { hasNextPage: end < all.length, endCursor: String(end) };
  return { pageInfo, nodes: all.slice(start, end) };
}

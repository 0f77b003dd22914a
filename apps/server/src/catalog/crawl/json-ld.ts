import { plainText } from '../plain-text';
import type { SourceProduct } from '../source-reader';
import { foldVariants, type Variant } from '../variants';

type Node = Partial<Record<string, unknown>>;

/** In JSON-LD any value may be one thing or a list of them. */
function nodesIn(value: unknown): Node[] {
  return [value].flat().filter((node): node is Node => typeof node === 'object' && node !== null);
}

/** A plain value, or that property of a node. */
function textIn(value: unknown, property = 'name'): string {
  const [first]: unknown[] = [value].flat();
  const text = nodesIn(first)[0]?.[property] ?? first;
  return typeof text === 'string' || typeof text === 'number' ? String(text).trim() : '';
}

/** The schema.org products with a price in one script of a page. A broken script has none. */
export function productsInJsonLd(json: string, pageUrl: string): SourceProduct[] {
  try {
    // Many themes leave raw line breaks in strings.
    return findProducts(JSON.parse(json.replace(/\s/g, ' '))).flatMap((node) =>
      toProduct(node, pageUrl),
    );
  } catch {
    return [];
  }
}

function findProducts(value: unknown): Node[] {
  return nodesIn(value).flatMap((node) =>
    [node['@type']].flat().some((type) => /\bProduct(Group)?$/.test(textIn(type)))
      ? [node]
      : [node['@graph'], node.mainEntity, node.itemListElement, node.item].flatMap(findProducts),
  );
}

function toProduct(node: Node, pageUrl: string): SourceProduct[] {
  const offers = [node, ...nodesIn(node.hasVariant)]
    .flatMap((product) => nodesIn(product.offers))
    .flatMap((offer) => nodesIn(offer.offers ?? offer))
    .flatMap(toOffer);
  if (offers.length === 0) return [];
  const currency = offers[0]?.currency ?? null;
  const link = (value: unknown): string | undefined =>
    textIn(value, 'url') === '' ? undefined : URL.parse(textIn(value, 'url'), pageUrl)?.href;
  const title = plainText(textIn(node.name));
  const ownUrl = link(node.url);
  const address = ownUrl && new URL(ownUrl).origin === new URL(pageUrl).origin ? ownUrl : pageUrl;
  const keywords = [node.brand, node.category, node.color, node.material, node.sku];
  return [
    {
      ...foldVariants(offers.filter((offer) => offer.currency === currency)),
      externalId: `${title} ${new URL(address).pathname}`,
      title,
      description: plainText(textIn(node.description)),
      keywords: plainText(
        keywords
          .map((value) => textIn(value))
          .filter(Boolean)
          .join(', '),
      ),
      currency,
      imageUrl: link(node.image) ?? null,
      pageUrl: address,
    },
  ];
}

/** None unless the price is a plain decimal: "1,299" could mean two things. */
function toOffer(offer: Node): (Variant & { currency: string | null })[] {
  // A specification with a `priceType` is the price that was struck through.
  const specification = nodesIn(offer.priceSpecification).find(({ priceType }) => !priceType);
  const price = textIn(offer.price ?? offer.lowPrice ?? specification?.price);
  if (!/^\d{1,12}(\.\d+|,\d\d)?$/.test(price)) return [];
  const level = textIn(offer.inventoryLevel, 'value');
  return [
    {
      price: Number(price.replace(',', '.')),
      currency: textIn(offer.priceCurrency ?? specification?.priceCurrency) || null,
      stock: /^\d+$/.test(level) ? Number(level) : null,
      inStock: !/OutOfStock|SoldOut|Discontinued/i.test(textIn(offer.availability, '@id')),
    },
  ];
}

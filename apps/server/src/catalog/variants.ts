import type { SourceProduct } from './source-reader';

export type Variant = Pick<SourceProduct, 'price' | 'stock' | 'inStock'>;

/** The lowest price, and the total stock if every variant on sale is counted. Give at least one. */
export function foldVariants(variants: readonly Variant[]): Variant {
  const isCounted =
    variants.some(({ stock }) => stock !== null) &&
    variants.every(({ stock, inStock }) => stock !== null || !inStock);
  return {
    price: variants.reduce((lowest, { price }) => Math.min(lowest, price), Infinity),
    stock: isCounted ? variants.reduce((sum, { stock }) => sum + Math.max(0, stock ?? 0), 0) : null,
    inStock: variants.some(({ inStock }) => inStock),
  };
}

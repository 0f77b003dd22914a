import type { ProductCard } from '@live-chat/protocol';

/** `price` is a decimal such as "49.00". Without a locale, the device's is used. */
export function formatPrice(
  { price, currency }: Pick<ProductCard, 'price' | 'currency'>,
  locale?: string,
): string {
  const amount = Number(price);
  // Intl throws on anything but three letters, and a catalog may hold "€" or nothing.
  if (currency && /^[a-z]{3}$/i.test(currency)) {
    return amount.toLocaleString(locale, { style: 'currency', currency });
  }
  return `${amount.toLocaleString(locale, { minimumFractionDigits: 2 })} ${currency ?? ''}`.trim();
}

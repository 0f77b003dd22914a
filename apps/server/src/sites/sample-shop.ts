import type { Locale } from '@live-chat/protocol';
import { html, type Html } from '../html/html';
import { SAMPLE_SHOP_STRINGS } from './strings';

const PRODUCTS = [
  {
    name: 'mug',
    price: 18,
    ground: '#f6e3cb',
    clay: '#c8703f',
    outline: 'M28 34h38v7h5a13 13 0 0 1 0 26h-5q0 9-9 9H37q-9 0-9-9zm38 13v14h5a7 7 0 0 0 0-14z',
  },
  {
    name: 'vase',
    price: 42,
    ground: '#e1e7d8',
    clay: '#66754f',
    outline: 'M41 20h18q-5 14 2 22q19 19-1 34H40q-20-15-1-34q7-8 2-22z',
  },
  {
    name: 'bowl',
    price: 24,
    ground: '#dde5ec',
    clay: '#4d6a85',
    outline: 'M18 46h64q-2 19-20 26v4H38v-4q-18-7-20-26z',
  },
  {
    name: 'planter',
    price: 29,
    ground: '#f1dfdb',
    clay: '#a5584a',
    outline: 'M26 34h48v10h-4l-6 32H36l-6-32h-4z',
  },
] as const;

const STYLE = html`<style>
  header {
    padding: 18px 24px;
    border-bottom: 1px solid var(--border);
    font-size: 20px;
    font-weight: 700;
  }
  main {
    display: grid;
    gap: 12px;
    max-width: 1040px;
    margin: auto;
    padding: 40px 24px 120px;
  }
  ul {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
    gap: 24px 16px;
    margin: 20px 0 0;
    padding: 0;
    list-style: none;
  }
  svg {
    display: block;
    margin-bottom: 8px;
    border-radius: 12px;
  }
</style>`;

/** A stand-in for the owner's own page, on which to try the bubble. */
export function sampleShop(siteName: string, locale: Locale): Html {
  const t = SAMPLE_SHOP_STRINGS[locale];
  const euros = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const products = PRODUCTS.map(
    ({ name, price, ground, clay, outline }) =>
      html`<li>
        <svg viewBox="0 0 100 100" aria-hidden="true" style="background: ${ground}">
          <path d="${outline}" fill="${clay}" fill-rule="evenodd" />
        </svg>
        ${t[name]}
        <p>${euros.format(price)}</p>
      </li>`,
  );
  return html`${STYLE}
    <header>${siteName}</header>
    <main>
      <h1>${t.heading}</h1>
      <p>${t.invitation}</p>
      <ul>
        ${products}
      </ul>
    </main>`;
}

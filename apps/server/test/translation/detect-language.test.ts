import { expect, it } from 'vitest';
import { detectLanguage } from '../../src/translation/detect-language';

it.each([
  ['es', 'Hola, ¿tienen esta chaqueta en talla M?'],
  ['es', '¿Dónde está mi pedido?'],
  ['es', 'Necesito ayuda'],
  ['es', 'Hola, buenos días'],
  ['es', 'Cuanto cuesta el envio'],
  ['es', 'Hola, quiero comprar el libro The Hobbit para mi hijo'],
  ['fr', 'Bonjour, avez-vous cette veste ?'],
  ['de', 'Haben Sie das in Blau?'],
  ['it', 'Quanto costa la spedizione?'],
  ['pt', 'Vocês entregam em Lisboa?'],
  ['pl', 'Dzień dobry, kiedy zostanie wysłane moje zamówienie?'],
  ['ja', 'この商品はいつ届きますか？在庫はありますか？'],
])('finds %s in "%s", from an English browser', async (language, text) => {
  expect(detectLanguage(text, 'en')).toBe(language);
});

it('finds English from a Spanish browser', async () => {
  expect(detectLanguage('Could you tell me when my order will ship?', 'es')).toBe('en');
});

it.each([
  ['es', 'ok'],
  ['es', 'OK thanks'],
  ['es', 'no problem'],
  ['es', 'Vale, perfecto'],
  ['es', '👍👍'],
  ['es', 'https://shop.test/products/the-best-linen-shirt-in-the-world'],
  ['es', 'ok john.smith.from.london@example.com'],
  ['es', 'Classic linen shirt'],
  ['es', 'iPhone 15 Pro Max black'],
  ['en', 'ciao'],
  ['en', 'Casa Blanca sofa'],
  ['en', 'Linen shirt XL'],
  ['en', 'Order 12345 status'],
  ['en', 'Maria Fernandez'],
  ['en', 'Giovanni Rossi'],
  ['en', 'Espresso machine price'],
  ['en', 'Is the Grande Marrone sofa available?'],
  ['en', 'Another message'],
  ['en', 'Second question'],
])('stays with %s for "%s"', async (known, text) => {
  expect(detectLanguage(text, known)).toBe(known);
});

import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { findProductTable } from '../../src/catalog/files/header';
import { readProducts } from '../../src/catalog/files/products';
import { readTables } from '../../src/catalog/files/tables';
import { rowsXml, workbook } from '../support/workbook';

const setting = { now: Date.parse('2027-01-15T12:00Z'), shopUrl: 'https://shop.test' };

async function read(content: string | Buffer) {
  const table = findProductTable(await readTables(Buffer.from(content)));
  const { products, skipped } = readProducts(table, setting);
  return {
    products,
    offers: products.map(({ title, price, stock, inStock }) => [title, price, stock, inStock]),
    skipped: skipped.map(({ line, code }) => [line, code]),
  };
}

describe('as merchants save them', () => {
  const windows = (text: string) => Buffer.from(text.replace('€', '\x80'), 'latin1');
  test.each([
    ['commas', 'Title,Price,Stock\nCafé table,"€1,234.50",3'],
    [
      'semicolons under a title',
      'Tarifs, hiver\r\n\r\n;;\r\nNOM;PRIX TTC;Quantité\r\nCafé table;1 234,50 €;3\r\n;;',
    ],
    [
      'semicolons, with as many commas',
      'Price list, winter\nName;Price;Stock\nCafé table;1234,50 €;3\n,,\n',
    ],
    ['tabs', 'nombre\t\tprecio (eur)\texistencias\nCafé table\t\t1234,5\t3'],
    ["Excel's Windows encoding", windows('Bezeichnung;Preis;Bestand\nCafé table;1.234,50 €;3')],
    ['UTF-16', Buffer.from('\ufeffNome\tPrezzo\tGiacenza\nCafé table\tEUR 1234.50\t3', 'utf16le')],
    ['a byte order mark', '\ufeff"Nome","Preço","Moeda","Estoque"\nCafé table,1234.50,eur,3'],
    [
      'a workbook with a cover sheet',
      workbook(
        [['Notes']],
        [['Stock list'], [], ['Name', 'Price €', 'Qty'], ['Café table', 1234.5, 3]],
      ),
    ],
  ])('%s', async (_name, content) => {
    const { products, skipped } = await read(content);
    expect(products).toMatchObject([
      { title: 'Café table', price: 1234.5, currency: 'EUR', stock: 3 },
    ]);
    expect(skipped).toEqual([]);
  });

  test.each([
    ['$1,234.50', 1234.5, 'USD'],
    ['$1,234', 1234, 'USD'],
    ['1.234 €', 1234, 'EUR'],
    ['R$ 49,90', 49.9, 'BRL'],
    ["CHF 1'234.50", 1234.5, 'CHF'],
    ['$15 CAD', 15, 'CAD'],
    ['12,-', 12, null],
    ['19.990000', 19.99, null],
    ['0', 0, null],
  ])('the price %s', async (text, price, currency) => {
    expect((await read(`Name;Price\nMug;${text}`)).products).toMatchObject([{ price, currency }]);
  });

  test('"1.234" is read only where other prices show the decimal mark', async () => {
    expect((await read('Name;Price\nDesk;1.234\nMug;12')).skipped).toEqual([
      [2, 'ambiguous_price'],
    ]);
    expect((await read('Name;Price\nDesk;1.234\nMug;12,50')).products[0]?.price).toBe(1234);
    expect(
      (
        await read(
          workbook([
            ['Name', 'Price'],
            ['Bolt', 1.234],
          ]),
        )
      ).products[0]?.price,
    ).toBe(1.234);
  });

  test.each(['Titre,Prix', 'Título,Precio', 'Titel,Preis', 'Titolo,Prezzo', 'Título,Preço'])(
    'the header %s, which the app suggests',
    async (header) =>
      expect((await read(`${header}\nMug,5`)).offers).toEqual([['Mug', 5, null, true]]),
  );

  test('stock may be a count or a word', async () => {
    const file = 'Name;Price;Stock\nA;1;1.200\nB;1;Épuisé\nC;1;yes\nD;1;\nE;1;0\nF;1;4 pcs';
    expect((await read(file)).offers.map((offer) => offer.slice(2))).toEqual([
      [1200, true],
      [null, false],
      [null, true],
      [null, true],
      [0, false],
      [4, true],
    ]);
  });

  test('skipped rows have the line on which they begin', async () => {
    const lines = [
      'Name,Price,Stock,Description',
      'Mug,5,1,"Two\r\n\r\nparagraphs"',
      '',
      ',5,1,"No\r\nname"',
      'Plate,,1,',
      'Bowl,10-20,1,',
      'Fork,-3,1,',
      'Cup,12,50,1,',
      'Jug,4,plenty,',
      '12" pan,4,1,',
      '12" pan,4,1,',
    ];
    const { offers, skipped } = await read(lines.join('\r\n'));
    expect(offers.map(([title]) => title)).toEqual(['Mug', '12" pan']);
    expect(skipped).toEqual([
      [6, 'no_title'],
      [8, 'no_price'],
      [9, 'bad_price'],
      [10, 'bad_price'],
      [11, 'extra_cells'],
      [12, 'bad_stock'],
      [14, 'duplicate'],
    ]);
  });
});

describe('exports', () => {
  test('Shopify', async () => {
    const { products, offers, skipped } = await read(`\
Handle,Title,Body (HTML),Status,Option1 Value,Variant Inventory Tracker,Variant Inventory Qty,Variant Inventory Policy,Variant Price,Variant Compare At Price,Image Src
wool-hat,Wool hat,"<p>Warm &amp; soft</p>
<p>Knitted</p>",active,Red,shopify,0,deny,30.00,45.00,https://cdn.test/hat.jpg
wool-hat,,,,Blue,shopify,7,deny,25.00,,
wool-hat,,,,,,,,,,https://cdn.test/hat-2.jpg
pin,Pin,,active,Default Title,,0,deny,0.00,,
scarf,Scarf,,active,Default Title,shopify,0,deny,40.00,,
kite,Kite,,active,Default Title,shopify,0,continue,9.00,,
next,Next season,,draft,S,shopify,3,deny,99.00,,
next,,,,M,shopify,3,deny,99.00,,`);
    expect(offers).toEqual([
      ['Wool hat', 25, 7, true],
      ['Pin', 0, null, true],
      ['Scarf', 40, 0, false],
      ['Kite', 9, 0, true],
    ]);
    expect(products[0]).toMatchObject({
      description: 'Warm & soft\nKnitted',
      keywords: 'Red, Blue',
      imageUrl: 'https://cdn.test/hat.jpg',
      pageUrl: 'https://shop.test/products/wool-hat',
    });
    expect(skipped).toEqual([[9, 'not_published']]);
  });

  test('WooCommerce', async () => {
    const { offers, skipped } = await read(`\
ID,Type,SKU,Name,Published,Visibility in catalog,In stock?,Stock,Sale price,Regular price,Parent,Grouped products
1,variable,coat,Coat,1,visible,1,,,,,
2,variation,coat-s,Coat - S,1,visible,1,,,80,coat,
3,simple,sock,Sock,1,visible,1,,4,6,,
4,variation,coat-x,Coat - X,0,visible,1,,,10,coat,
5,simple,,Draft,'-1,visible,1,,,5,,
6,simple,,Secret,1,hidden,1,,,5,,
7,grouped,,Set,1,visible,1,,,,,"sock, id:8"
8,simple,,Belt,1,visible,0,,,20,,
9,variation,,Coat - L,1,visible,1,,70,90,id:1,
10,variation,,Stray,1,visible,1,,,9,gone,
11,variable,cap,Cap,1,visible,1,12,,,,
12,variation,,Cap - S,1,visible,1,parent,,15,cap,`);
    expect(offers).toEqual([
      ['Coat', 70, null, true],
      ['Sock', 4, null, true],
      ['Set', 4, null, true],
      ['Belt', 20, null, false],
      ['Cap', 15, 12, true],
    ]);
    expect(skipped).toEqual([
      [5, 'not_published'],
      [6, 'not_published'],
      [7, 'not_published'],
      [11, 'no_parent'],
    ]);
  });

  test('PrestaShop', async () => {
    const { products, offers } = await read(`\
Product ID;Active (0/1);Meta title;Name *;Wholesale price;Unit price;Price tax excluded;Discount amount;Discount percent;Discount to (yyyy-mm-dd);Minimal quantity;Quantity;Image URLs (x,y,z...)
1;1;Buy;Lamp, brass;30;2;50;;10;2020-12-31;1;8;https://cdn.test/1.jpg,https://cdn.test/2.jpg
2;1;Buy;Rug;30;2;200;;12.5;2027-12-31;1;2;
3;1;Buy;Vase;3;2;20;5;;0000-00-00;1;0;
4;0;Buy;Off;3;2;20;;;;1;5;`);
    expect(offers).toEqual([
      ['Lamp, brass', 50, 8, true],
      ['Rug', 175, 2, true],
      ['Vase', 15, 0, false],
    ]);
    expect(products[0]?.imageUrl).toBe('https://cdn.test/1.jpg');
  });

  test('a shopping feed, with a sale that is still to come', async () => {
    const { products } = await read(`\
id\titem_group_id\ttitle\tavailability\tprice\tsale_price\tsale_price_effective_date\tlink
1\tg\tBoot\tout_of_stock\t90.00 GBP\t60.00 GBP\t2027-02-01T09:00-0100/2027-02-08T09:00-0100\thttps://shop.test/boot
2\tg\tBoot\tin_stock\t80.00 GBP\t\t\thttps://shop.test/boot`);
    expect(products).toMatchObject([
      {
        price: 80,
        currency: 'GBP',
        inStock: true,
        laterPrices: [
          { from: '2027-02-01T10:00:00.000Z', price: 60 },
          { from: '2027-02-08T10:00:00.000Z', price: 80 },
        ],
      },
    ]);
  });

  test.each([
    ['2027-01-15', 8],
    ['2027-01-15 9:00:00', 10],
    ['14.01.2027', 10],
    ['1/16/27', 8],
    ['01/02/2020', 10],
    ['14 Jan 2027', 10],
    ['46402', 8],
    ['01/02/2027', undefined],
    ['2027-02-30', undefined],
  ])('a sale that ends %s', async (end, price) => {
    const { products, skipped } = await read(`Name,Price,Sale price,Sale end\nMug,10,8,${end}`);
    expect(products[0]?.price).toBe(price);
    expect(skipped).toEqual(price ? [] : [[2, 'bad_date']]);
  });
});

test.each([
  ['Name;Cost;Price (wholesale)\nMug;1;2', 'file_no_price_column', 'Name, Cost, Price (wholesale)'],
  ['Thing,Price\nMug,1', 'file_no_title_column', 'Thing, Price'],
  ['Name,Price EUR,Price USD\nMug,1,2', 'file_ambiguous_columns', 'Price EUR, Price USD'],
  ['Name,Title,Price\nMug,Cup,2', 'file_ambiguous_columns', 'Name, Title'],
  ['Name,Price\nMug,1\n\n"Cup,2\nJug,3', 'file_open_quote', '4'],
  ['Name,Price\n"Cup,2\n"Jug",3', 'file_open_quote', '2'],
  ['PK\x03\x04 cut short', 'file_unreadable', null],
  ['%PDF\0', 'file_unreadable', null],
  ['', 'file_no_products', null],
])('%j is refused as %s', async (content, code, detail) => {
  await expect(read(content)).rejects.toMatchObject({ code, detail });
});

test('a small workbook that unpacks past the cap is refused', async () => {
  const bytes = Buffer.from(
    zipSync({ 'xl/sheet1.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
  );
  await expect(read(bytes)).rejects.toMatchObject({ code: 'file_too_large' });
}, 60_000);

describe('a workbook is measured before it is read', () => {
  const mug = rowsXml([
    ['Name', 'Price'],
    ['Mug', 5],
  ]);

  test.each([
    ['a value in the far corner', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['millions of columns', '<row r="3"><c r="ZZZZZ3"><v>1</v></c></row>'],
    ['an empty row far below', '<row r="2000000000"></row>'],
  ])('%s is too large', async (_name, row) => {
    await expect(readTables(workbook(mug + row))).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test('too many rows are refused', async () => {
    const bytes = workbook(Array.from({ length: 50_100 }, () => [1]));
    await expect(readTables(bytes)).rejects.toMatchObject({ code: 'file_too_many_rows' });
  }, 60_000);

  test('a far cell that is only styled does no harm', async () => {
    const styled = '<row r="60000"><c r="XFD60000" s="0"/></row>';
    expect((await read(workbook(mug + styled))).offers).toEqual([['Mug', 5, null, true]]);
  });
});

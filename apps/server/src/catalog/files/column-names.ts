/** Splits lists of names as `words()` leaves them: no capitals, accents or punctuation. */
const names = (list: string): string[] => list.trim().split(/\s*,\s*/);

const PRICE = names('price, prix, precio, preis, prezzo, preco');
const SELLING_PRICE = names(`
  regular price, variant price, selling price, retail price, product price, item price,
  tarif, tarif regulier, prix de vente, prix public, precio normal, precio de venta, pvp,
  regularer preis, verkaufspreis, vk preis, prezzo di listino, prezzo di vendita,
  preco normal, preco de venda`);
const UNIT_PRICE = names(`
  unit price, list price, base price, prix unitaire, precio unitario, einzelpreis, stuckpreis,
  prezzo unitario, preco unitario`);
const WITH_TAX = names(`
  tax included, tax incl, incl tax, incl vat, inc vat, including vat, gross, ttc, con iva,
  iva incluido, imp incl, impuestos incluidos, brutto, inkl mwst, iva inclusa, tasse incluse, com iva`);
const WITHOUT_TAX = names(`
  tax excluded, tax excl, excl tax, excl vat, ex vat, excluding vat, net, ht, sin iva, imp excl,
  impuestos excluidos, netto, exkl mwst, zzgl mwst, iva esclusa, tasse escluse, sem iva`);
const SALE_PRICE = names(`
  sale price, special price, discounted price, tarif promo, prix promo, prix solde, precio rebajado,
  precio de oferta, angebotspreis, sonderpreis, prezzo in offerta, prezzo scontato, preco promocional`);

const taxed = (suffixes: string[]): string[] =>
  [...PRICE, ...SELLING_PRICE, ...UNIT_PRICE].flatMap((price) =>
    suffixes.map((suffix) => `${price} ${suffix}`),
  );

/** For each field, groups of column names. A later group counts only if no earlier one is found. */
export const SINGLE_COLUMNS = {
  title: [
    names(`
      title, name, product name, product title, item name, titre, nom, nom du produit, nom produit,
      titulo, nombre, nombre del producto, titel, produktname, artikelname, titolo, nome,
      nome prodotto, nome del prodotto, nome do produto`),
    names('designation, libelle, bezeichnung, artikelbezeichnung, produktbezeichnung, designacao'),
    names('product, produit, producto, produkt, prodotto, produto'),
    names('item, article, articulo, artikel, articolo, artigo'),
  ],
  price: [
    [...PRICE, ...SELLING_PRICE, ...taxed(WITH_TAX), 'bruttopreis'],
    [...taxed(WITHOUT_TAX), 'nettopreis'],
    UNIT_PRICE,
    SALE_PRICE,
  ],
  salePrice: [SALE_PRICE],
  discountAmount: [names('discount amount, montant de la remise')],
  discountPercent: [names('discount percent, pourcentage de reduction')],
  saleStart: [
    names(`
      date sale price starts, discount from, sale start, sale starts, sale from,
      sale start date, sale price start, special price from date, debut promo, inicio oferta,
      angebot von, inizio offerta, inicio da promocao,
      date de debut de promo, reduction de, dia en que empieza el precio rebajado,
      datum an dem angebotspreis beginnt, data di partenza del prezzo in saldo,
      data de preco promocional comeca em`),
  ],
  saleEnd: [
    names(`
      date sale price ends, discount to, sale end, sale ends, sale until, sale to,
      sale end date, sale price end, special price to date, fin promo, fin oferta, angebot bis,
      fine offerta, fim da promocao, date de fin de promo,
      reduction a, dia en que termina el precio rebajado, datum an dem angebotspreis endet,
      data in cui termina l offerta, data de preco promocional termina em`),
  ],
  salePeriod: [['sale price effective date']],
  currency: [names('currency, currency code, devise, moneda, divisa, wahrung, valuta, moeda')],
  stock: [
    names(`
      stock, variant inventory qty, inventory quantity, inventory, stock quantity, stock level,
      quantity in stock, existencias, inventario, bestand, lagerbestand, magazzino, scorte,
      giacenza, estoque`),
    names('quantity, qty, quantite, qte, cantidad, menge, anzahl, quantita, quantidade'),
  ],
  availability: [
    names(`
      in stock, availability, stock status, available, en stock, disponibilite, disponible,
      en inventario, disponibilidad, vorratig, auf lager, verfugbarkeit, disponibilita,
      em estoque, em stock, disponibilidade`),
  ],
  tracker: [names('variant inventory tracker, inventory tracker')],
  backorders: [
    names('variant inventory policy, continue selling when out of stock, backorders allowed'),
  ],
  id: [names('id, product id')],
  sku: [
    names(`
      sku, variant sku, reference, ref, ugs, referencia, artikelnummer, riferimento, codice, codigo`),
  ],
  handle: [names('handle, url handle')],
  groupId: [['item group id']],
  parent: [names('parent, superior, ubergeordnetes produkt, genitore, ascendente, pai')],
  members: [
    names('grouped products, groupes de produits, productos agrupados, gruppierte produkte'),
  ],
  imageUrl: [
    names(`
      image, images, image src, image url, image urls, image link, product image url, photo,
      photo url, picture, url image, url de l image, url des images, imagen, imagenes,
      url de imagen, url de la imagen, bild, bilder, bild url, immagine, immagini, url immagine,
      imagem, imagens, url da imagem, foto`),
  ],
  pageUrl: [
    names(`
      url, link, product url, page url, product link, lien, url du produit, enlace,
      url del producto, produkt url, produktlink, url prodotto, url do produto`),
    ['external url'],
  ],
} satisfies Record<string, string[][]>;

/** Fields that take every column that fits. */
export const MERGED_COLUMNS = {
  description: names(`
    description, short description, summary, body, details, description courte, resume,
    descripcion, descripcion corta, beschreibung, kurzbeschreibung, descrizione,
    breve descrizione, descricao, descricao curta`),
  keywords: names(`
    category, categories, product category, product type, type, tags, vendor, brand, brands,
    manufacturer, categorie, etiquettes, marque, categoria, categorias, etiquetas, marca,
    kategorie, kategorien, schlagworter, marke, hersteller, tag`),
  options: [
    ...names(`
      color, colour, size, material, couleur, taille, matiere, talla, farbe, grosse, colore,
      taglia, materiale, cor, tamanho`),
    ...[1, 2, 3].flatMap((n) => [`option${n} value`, `attribute ${n} value`]),
  ],
  publication: names(`
    published, published on online store, status, active, enabled, visible, visibility,
    visibility in catalog, publie, actif, statut, visibilite, visibilite dans le catalogue,
    publicado, activo, estado, visibilidad en el catalogo, veroffentlicht, aktiv,
    sichtbarkeit im katalog, pubblicato, attivo, stato, visibilita nel catalogo, ativo,
    visibilidade no catalogo`),
};

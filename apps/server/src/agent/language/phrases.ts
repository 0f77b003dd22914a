import { LOCALES, type Locale } from '@live-chat/protocol';
import { anyOf } from './words';

// Each pattern reads folded words with single spaces between, in English, French, Spanish,
// German, Italian and Portuguese: a line each.

const CLUES: { locale: Locale | undefined; pattern: RegExp }[] = [];

/** A pattern whose lines also tell which language a question is in. */
function telling(lines: string): RegExp {
  CLUES.push(
    ...lines.split('\n').map((line, at) => ({ locale: LOCALES[at], pattern: anyOf(line) })),
  );
  return anyOf(lines, 'g');
}

export function countPhrasesOf(locale: Locale, words: string): number {
  return CLUES.filter((clue) => clue.locale === locale && clue.pattern.test(words)).length;
}

export const GREETING = telling(
  `(?:hi+|hello+|he+y+a?|hiya|howdy|^yo(?!_yo)|^dear(?=_sir|_madam))(?:_there|_all|_team)? good_(?:morning|afternoon|evening|day) how_are_you
   bonjour bonsoir salut coucou bjr bsr slt
   hola buen(?:os|as)(?:_(?:dias|tardes|noches))?
   hallo guten_(?:tag|morgen|abend) servus moin
   ciao buongiorno buonasera salve
   ola oi bom_dia boa_(?:tarde|noite)`,
);

export const THANKS = telling(
  `thanks?(?:_you)?(?:_(?:very|so)_much|_a_lot)? thx thanx tnx tysm ty$ (?:kind_|best_)?regards cheers perfect awesome (?:good)?bye
   merci(?:_beaucoup|_bien)? parfait d_accord au_revoir
   (?:muchas_)?gracias perfecto adios
   danke(?:_?schon|_sehr)? vielen_dank perfekt tschuss
   grazie(?:_mille)? perfetto arrivederci
   (?:muito_)?obrigad[oa] perfeito tchau`,
);

/** The same in every language. */
export const OKAY = anyOf('ok(?:ay)? ^(?:cool|great|super)(?=$|_(?:and|how|is|do|what)\\b)', 'g');

export const PRICE = telling(
  `how_much set_me_back prices? priced pricing costs?
   (?:a_)?combien prix tarifs? coute(?:nt)?
   cuanto(?:_valen?)? cuestan? precios?
   wie_?viel kostet kosten preise? teuer
   costa(?:no)? prezz[oi]
   custam? precos?`,
);

export const STOCK = telling(
  `(?:in|out_of)_stock stock(?:ed)? avail(?:able|ability)? for_sale sold_out left how_many
   en_stock dispo(?:nibles?|nibilite)? epuisee?s? restent? rupture
   disponibles? disponibilidad existencias quedan? agotad[oa]s?
   auf_lager verfugbar vorratig lieferbar ausverkauft
   disponibil(?:e|i|ita) in_magazzino esaurit[oa]
   disponive(?:l|is) (?:em_)?estoque esgotad[oa]s?`,
);

export const CHEAPEST = telling(
  `cheap(?:er|est)? (?:least|less)_expensive lowest_priced? (?:most_)?affordable inexpensive
   (?:moins|pas)_cher(?:e|s|es)?
   (?:mas_)?barat[oa]s?
   (?:gunstig|billig)(?:er|st)?e?[nrs]?
   (?:piu_)?economic(?:[oai]|he) meno_car[oaie]
   (?:mais_)?barat[oa]s?`,
);

export const DEAREST = anyOf(
  `most_expensive priciest plus_cher(?:e|s|es)? (?:mas|mais|piu)_car[oaie]s? teuerste[nrs]?`,
  'g',
);

/** Asks to see the range, with no product named. */
export const BROWSE = telling(
  `what_(?:do|does)_(?:you|this_shop|this_store)_(?:sell|have|offer) (?:your|the)_products catalog(?:ue|o)?
   que_(?:vendez|proposez)_vous vos_produits
   que_(?:venden|vendeis|tienen) (?:sus|los)_productos
   was_(?:verkauft_ihr|verkaufen_sie) (?:eure|ihre)_produkte sortiment
   cosa_vendete vostri_prodotti
   o_que_(?:voces_)?vendem (?:seus|os)_produtos`,
);

/** Turns of phrase that ask for nothing, though their words might elsewhere. */
export const ASIDE = anyOf(
  String.raw`i_m (?:by_)?any_chance to_bother_you happen_to help_me (?:cant|can_t|cannot)_find to_pick_up
   send_me(?=_(?:a|the)_link) (?:link|pics?|photos?)_(?:of|to|for) n(?=_than?[xk]|_thx) back(?=_in_stock)
   \d{1,2}x \d{1,2}(?=_of_(?:the|your|th[eo]se)\b) size(?=_(?:x*[sml]|\d+|small|medium|large)\b)`,
  'g',
);

const RELATIVE = `(?:wife|husband|partner|(?:girl|boy)?friend|[bg]f|m[ou]m|mother|dad|father|son|daughter|sister|brother)`;

/** Who a purchase is for, which no catalog says. */
export const RECIPIENT = anyOf(
  `(?:as|for)_an?_(?:birthday_|christmas_)?(?:gift|present) an?_(?:birthday_|christmas_)?(?:gift|present)(?=_for)
   for_(?:my|our|a)_(?:${RELATIVE}|birthday) for_myself my_${RELATIVE}(?=_(?:wants|needs|likes|loves|would))
   (?:en|comme)_cadeau pour_(?:mon|ma|une?)_(?:femme|mari|amie?|copine|copain|mere|pere|fils|fille|soeur|frere)
   (?:de|como|para)_regalo para_(?:mi|una?)_(?:mujer|espos[oa]|marido|novi[oa]|amig[oa]|madre|padre|hij[oa]|herman[oa])
   als_geschenk fur_meinen?_(?:frau|mann|freund(?:in)?|mutter|vater|sohn|tochter|schwester|bruder)
   come_regalo per_mi[oa]_(?:moglie|marito|ragazz[oa]|madre|padre|figli[oa]|sorella|fratello)
   de_presente para_(?:[oa]_)?(?:meu|minha)_(?:mulher|esposa|marido|namorad[oa]|amig[oa]|mae|pai|filh[oa]|irmao?)`,
  'g',
);

const FOR = 'for pour para fur per';
const MY = 'my mon ma mes mis mein(?:e[mnr]?)? mio mia miei meus? minhas?';

/** "A case for my phone" asks for a product, and this leaves "for" in its place. */
export const FOR_MY = new RegExp(`(${anyOf(FOR).source}) ${anyOf(`${MY} mi`).source}`, 'g');

/** Any other "my" is about an order or a thing already owned, which only the team can look into. */
export const OWNED = anyOf(
  `${MY} mi_pedido (?:i|ive|i_ve|just)_(?:bought|ordered|received|paid|got) ^got_the`,
);

/** Made of filler alone, yet no search: an offer to sell, or a question of when. */
export const OTHER_BUSINESS = anyOf(
  `(?:i|we|to)_sell (?:you|u)_(?:buy|take_back) when(?=_.*\\b(?:comes?|get|be_here)\\b)`,
);

/** Points at what was just shown: "do you have it in blue?" */
export const POINTS_BACK = anyOf(
  `it(?!_possible) they them th(?:at|is|e_same)_one th[eo]se ^(?:and_|what_about_)?in
   celui celle l_avez existe_t_(?:il|elle)
   lo_(?:tienen|teneis|hay) ese esa
   gibt_es_(?:das|die|den|ihn|sie)_(?:auch_)?in
   l_avete quell[oa]
   esse essa`,
);

/** In a title, what follows is what the product suits, not what it is. */
export const SUITS = anyOf(`${FOR} compatible fits`);

/** A word before one of these names another thing: a "Phone Case" is no phone. */
export const SERVES =
  anyOf(`cases? covers? holders? stands? straps? chargers? cables? adapters? mounts? protectors?
  racks? cleaners? grinders? makers? filters? refills? bags? mugs? cups? bowls? tables? toys? food prints?
  posters? stickers?`);

/** At the end of an English title, these tell its variants apart and do not say what it is. */
export const VARIANT =
  anyOf(`\\w*\\d\\w* \\w{1,2} xxl small medium large mini pro max plus ultra classic set pack
  (?:wo)?mens? kids unisex black white gr[ae]y red blue navy green yellow brown beige pink purple orange gold silver`);

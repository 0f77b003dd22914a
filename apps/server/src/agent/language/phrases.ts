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
  `thanks?(?:_you)?(?:_(?:very|so)_much|_a_lot|_in_advance)? thx thanx tnx tysm ty (?:kind_|best_)?regards cheers perfect(?!_for) awesome (?:good)?bye
   merci(?:_beaucoup|_bien)? parfait d_accord au_revoir
   (?:muchas_)?gracias perfecto adios
   danke(?:_?schon|_sehr)? vielen_dank perfekt tschuss
   grazie(?:_mille)? perfetto arrivederci
   (?:muito_)?obrigad[oa] perfeito tchau`,
);

/** The same in every language. */
export const OKAY = anyOf('ok(?:ay)? ^(?:cool|great|super)(?=$|_(?:and|how|is|do|what)\\b)', 'g');

export const PRICE = telling(
  `ho?w_much(?:_money)? set_me_back still_(?:only_)?\\d+(?=_?(?:[?|]|$)) prices? priced pricing costs?
   (?:a_)?combien prix tarifs? coute(?:nt)?
   cuanto(?:_valen?)? cuestan? precios?
   wie_?viel kostet kosten preise? teuer
   costa(?:no)? prezz[oi]
   custam? precos?`,
);

export const STOCK = telling(
  `(?:in|out_of)_stock stock(?:ed)? avail(?:able|ability)? for_sale sold_out left(?!_(?:my|it|the|mine|hand\\w*)) how_many(?=_(?:are|r|is|do|u|you|have|left|of|in)\\b|_?[?|]|$)
   en_stock dispo(?:nibles?|nibilite)? epuisee?s? reste(?:nt)? rupture
   disponibles? disponibilidad existencias quedan? agotad[oa]s?
   auf_lager verfugbar vorratig lieferbar ausverkauft
   disponibil(?:e|i|ita) in_magazzino esaurit[oa]
   disponive(?:l|is) (?:em_)?estoque esgotad[oa]s?`,
);

export const CHEAPEST = telling(
  `cheap(?:er|est)? (?:least|less)_expensive lowest_priced? (?:most_)?affordable inexpensive (?:not|nothing)_(?:too_)?(?:expensive|pricey) (?:on_a_(?:tight_)?)?budget(?:_friendly)?
   (?:moins|pas|pas_trop)_cher(?:e|s|es)?
   (?:mas_)?barat[oa]s? no_muy_car[oa]s?
   (?:gunstig|billig)(?:er|st)?e?[nrs]? nicht_(?:zu|so)_teuer
   (?:piu_)?economic(?:[oai]|he) (?:meno|non_troppo)_car[oaie]
   (?:mais_)?barat[oa]s? nao_muito_car[oa]s?`,
);

/** Asks for less than what was just shown. */
export const CHEAPER = anyOf(
  'cheaper less_expensive (?<!le_|la_|les_)moins_cher(?:e|s|es)? gunstigere?s? billigere?s?',
);

/** Asks for others than those just shown. */
export const OTHERS = anyOf(
  'others? else similar different alternatives? autres? otr[oa]s? andere[nrs]? altr[oaie] outr[oa]s?',
);

/** Asks about what was just shown, or for it, in words that are all filler. */
export const SAME_AGAIN = anyOf(
  'colou?rs? (?:me|know)_more ill_(?:take|have(?!_(?:to|a)\\b)) (?:info|details|link|pics?|photos?) couleurs? colores farben? colori cores',
);

export const DEAREST = anyOf(
  `most_expensive priciest dearest fanciest top_of_the_(?:range|line) highest_priced? plus_cher(?:e|s|es)? (?:mas|mais|piu)_car[oaie]s? teuerste[nrs]?`,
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
  String.raw`i_m (?:by_)?any_chance to_bother_you happen_to help_me (?:cant|can_t|cannot)_find(?:_it|_them)? to_pick_up
   (?<=\d_)inch(?:es)? 100(?=_(?:cotton|wool|silk|linen|leather)) nothing_on_it time_for
   easy_to(?=_\w) stocking_(?:stuffer|filler)s? secret_santa at_the_moment (?:straight|right)_away (?<=soap_)bars? these_days (?:that|this)_(?:sort|kind)_of_thing
   (?:not|nothing)_(?:too_)?(?:fancy|flashy|special|crazy|heavy|big|loud|bulky) (?:not|no)_(?:sure|idea|rush|worries) (?:dont|do_not)_know
   (?:dumb|silly|stupid|random)_question (?:dont|do_not)_(?:suppose|see) (?:dont|do_not)_want_to_(?:go|spend|pay) to_go_for (?:bar|set|pack|copy)_of (?<=(?:you|u|hi|hey|hello|thanks)_)guys (?<=battery_)life (?:works?|compatible)(?=_(?:with|on|for|over|via)\b) on_(?:a|one)_(?:single_|full_)?charge in_the_(?:pack|set|box) connects?(?=_to)
   n(?=_than?[xk]|_thx) back(?=_in_stock)
   \d{1,2}x \d{1,2}(?=_of_(?:the|your|th[eo]se)\b) \d\d(?:st|th)`,
  'g',
);

/** "For a bird lover" tells what someone likes. */
export const DEVOTEE = /\bfor an? (?!big|huge|real)(\w+) (?:lover|fan|enthusiast)\b/;

export const PAIR = /(\w+) (?:and|et|y|und|e) (?:(?:some|une?|una|des|eine?n?|uma?) )?(\w+)/;

export const MADE_OF = anyOf('made_(?:out_)?(?:of|from|with)(?=_?(?:[?|]|$))');

/** Turns a quality down, in words that `takeExclusions` did not read. */
export const REFUSAL =
  anyOf(`not no dont doesnt isnt arent wont never without except hates? dislikes? allergic anything_but
  pas sans sin kein(?:e[nrs]?)? nicht ohne non senza nao sem`);

/** A remark that makes a demand: "it has to be green". */
export const INSISTS = anyOf('(?:has|have|got)_to_be must prefers? only ideally');

export const WHEREABOUTS = anyOf('(?:live|living|based|located|am|im|re)_(?:in|from)');

export const OR: Record<Locale, string> = {
  en: 'or',
  fr: 'ou',
  es: 'o',
  de: 'oder',
  it: 'o',
  pt: 'ou',
};

/** Each picks one of the cards that were shown. */
export const ORDINALS = [
  'first 1st premiere? primer[oa] erste prim[oa] primeir[oa]',
  'second 2nd deuxieme segund[oa] zweite second[oa]',
  'third 3rd troisieme tercer[oa] dritte terz[oa] terceir[oa]',
].map(
  (words) =>
    new RegExp(
      `\\b(?:the|l[ae]|el|d(?:er|ie|as)|il|[oa]) ${anyOf(words).source}(?: one\\b|(?= ?(?:[?|]|$)))`,
    ),
);

/** Points at what was just shown: "do you have it in blue?" */
export const POINTS_BACK = anyOf(
  `it(?!_possible) they them ones? (?:is|was|does|for)_that th[eo]se ^(?:and_|what_about_)?in
   celui celle l_avez existe_t_(?:il|elle)
   lo_(?:tienen|teneis|hay) ese esa
   gibt_es_(?:das|die|den|ihn|sie)_(?:auch_)?in
   l_avete quell[oa]
   esse essa`,
);

/** In a title, what follows is what the product suits, not what it is. */
export const SUITS = anyOf('for pour para fur per compatible fits');

/** A word before one of these names another thing: a "Phone Case" is no phone. */
export const SERVES =
  anyOf(`cases? covers? holders? stands? straps? chargers? cables? adapters? mounts? protectors?
  racks? cleaners? grinders? makers? filters? refills? bags? mugs? cups? bowls? tables? toys? food prints?
  posters? stickers?`);

/** These stand for the noun that they come before: "Hoop Earrings" are hoops. */
export const STYLE = anyOf(
  'stud hoop bangle choker pendant polo chino cargo loafer tote crossbody',
);

/** At the end of an English title, these tell its variants apart and do not say what it is. */
export const VARIANT =
  anyOf(`\\w*\\d\\w* \\w{1,2} xxl small medium large mini pro max plus ultra classic set pack
  (?:wo)?mens? kids unisex black white gr[ae]y red blue navy green yellow brown beige pink purple orange gold silver`);

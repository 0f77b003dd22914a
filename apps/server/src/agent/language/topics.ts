import { anyOf } from './words';

export const TOPICS = [
  'shipping',
  'returns',
  'payment',
  'warranty',
  'repairs',
  'care',
  'hours',
  'contact',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The many words for what every shop is asked, so that "refund" finds a page on returns. */
const TOPIC_WORDS: Record<Topic, RegExp> = {
  shipping: anyOf(`ship(?:s|ped|ping|ments?)? deliver(?:s|y|ed|ies)? postage dispatch(?:ed)?
    livr(?:aisons?|ez|ons|er|ees?) expedi(?:tion|ez|ons) envi(?:os?|an|am|amos|ais|ar) entreg(?:as?|am|amos)
    versand(?:kosten)? versende[nt] verschick(?:en|t) liefer(?:ung|zeit|n|t) spedi(?:zion[ei]|te|amo) consegn[ae] frete portes`),
  returns:
    anyOf(`return(?:s|ed|ing)? refund(?:s|ed)? retour(?:s|ner|nes?|en?)? rembourse(?:ments?|r)
    devol(?:ucion(?:es)?|ver|ucao|ucoes) reembolsos? ruck(?:gabe|sendung|erstattung)(?:en|recht)?
    zuruck(?:geben|senden|schicken) res[oi] restituire rimbors[oi]`),
  payment:
    anyOf(`pay(?:ing|ments?)? paiements? payer pagos? pagar (?:be)?zahl(?:en|ung(?:en|sarten)?)
    pagament(?:os?|i) pagare`),
  warranty: anyOf(`warrant(?:y|ies) guarantee garanti(?:e|es|as?) gewahrleistung garanzia`),
  repairs:
    anyOf(`repair(?:s|ed|ing)? fix(?:ed|ing)? repar(?:ations?|er|acion(?:es)?|ar|atur(?:en)?|ieren|acao|os?)
    ripar(?:azion[ei]|are) conserto`),
  care: anyOf(`care clean(?:ed|ing)? entretien nettoyer limpi(?:ar|eza|o) pflegen? reinig(?:en?|ung) puli(?:re|zia|sco)
    limp(?:ar|eza|o)`),
  hours:
    anyOf(`open(?:s|ing)? clos(?:es?|ing) horaires? ouver(?:te?s?|ture) horarios? abiert[oa]s? abr(?:en|em|imos)
    offnungszeiten geoffnet orari apert(?:[oai]|ura) abert[oa]s?`),
  contact: anyOf(`contact(?:er|ez|o|ar)? kontakt(?:ieren)? contatt(?:[oi]|are|arvi) contato`),
};

export function topicOf(word: string): Topic | undefined {
  return TOPICS.find((topic) => TOPIC_WORDS[topic].test(word));
}

const WORDINGS: [RegExp, string][] = [
  [anyOf('(?:your|ur|store|shop|business)_hours', 'g'), 'opening'],
  [anyOf('(?<=orders?_.*)(?:go|sent)_out', 'g'), 'ship'],
  [anyOf('(?:send|take|bring)_(?:\\w+_){0,2}back (?:my_)?money_back', 'g'), 'return'],
  [anyOf('(?:send|post|mail)(?=_(?:\\w+_)?to\\b(?!_(?:me|my)\\b)) p_p s_h', 'g'), 'ship'],
  [
    anyOf('how_(?:long|soon|fast|quickly|many_days)_(?:\\w+_){1,6}(?:arrive|get_here)', 'g'),
    'how long is shipping',
  ],
  [
    anyOf(
      '(?:physical|actual|real)_(?:store|shop|location) (?:visit|come_(?:in)?to|(?:come|stop|drop)_by)_(?:you|(?:the|your)(?=_(?:\\w+_)?(?:store|shop)))',
      'g',
    ),
    'opening',
  ],
  [
    anyOf('(?:not_|avoid_)?pay(?:ing)?(?=_(?:for_)?(?:the_)?(?:ship|deliver|postage|return))', 'g'),
    '',
  ],
  [anyOf('(?<=(?:to|in|within|outside)_)the_(?:us|states)', 'g'), 'usa'],
  [
    anyOf(
      `where(?:s|_is|_are)_(?:(?:your|ur|the)_(?:store|shop)(?:_located)?|(?:you|u)(?:_guys)?_(?:located|based))
       (?:have|got|there)_an?_(?:store|shop|showroom) brick_and_mortar(?:_store|_shop)? (?:what|your)_hours`,
      'g',
    ),
    'opening',
  ],
  [
    anyOf(
      `(?<=(?:how|way|tips|advice)_(?:\\w+_){0,3})(?:wash|polish|maintain|look(?:ing)?_after)
       keep(?=_(?:\\w+_){1,3}shiny) (?:stop|keep|prevent)_(?:\\w+_){0,3}tarnish\\w*`,
      'g',
    ),
    'clean',
  ],
  [anyOf('(?<=if_(?:\\w+_){1,3})(?:breaks|goes_wrong)', 'g'), '| warranty'],
  [
    anyOf(
      '(?:get|be|am_i|will_i_be)_(?:charged|billed)(?=_?(?:[?|]|$)) charge_(?:me|my_card)(?!_for) take_(?:the_)?(?:money|payment)',
      'g',
    ),
    'pay charged',
  ],
  [anyOf('(?:what|which)_cards (?:take|accept)_(?:cards?|cash)', 'g'), 'pay $&'],
  [
    anyOf(
      '(?:how_(?:long|soon|fast|quickly))_(?:\\w+_){1,4}(?:orders?|it|things)_(?:to_)?(?:take_to_)?(?:come|reach_me)(?!_back|_in)',
      'g',
    ),
    'how long is shipping',
  ],
  [anyOf('paypal visa mastercard amex klarna (?:credit|debit)_cards?', 'g'), 'pay $&'],
];

/** Puts a topic's name where a question only describes it: "can I send it back?" */
export function nameTopics(words: string): string {
  return WORDINGS.reduce((text, [wording, name]) => text.replace(wording, name), words);
}

const ASKING_WORDS = anyOf(`long times? hours? days? fees? charges? rates? methods? options? terms
  ways? works? items? fast quick(?:ly)? arrives? orders? countr(?:y|ies) window period cards? credit debit
  rules? pieces? minimum spend qualify threshold working business usual offered accepted allowed visit cover(?:ed|s)? included? delais? frais temps moyens? tarda tiempo plazos? gastos metodos? formas?
  turnaround big(?:ger)? larger? point shiny outside worn drop stop flat international(?:ly)? abroad overseas domestic destinations? places amount total qualifies eligible
  expect estimated? roughly average typical(?:ly)? process happens against tips advice instructions stays? exchange unworn unused
  weekends? weekdays? (?:mon|tues|wednes|thurs|fri|satur|sun)days? late located
  jours dias tage giorni pays paises lander paesi carte tarjeta karte carta cartao
  years? months? weeks? length duration receive processing handling rough
  magasin boutique tienda laden geschaft negozio loja ware hoch zeit frist cout montant importe coste costo costi custo
  offerte partir dura duree durata cuanto quanto
  lange dauert dauer tempi tempo spese metodi prazos? demora`);

/** Any rate for shipping tells whether it is free. */
const FREE = anyOf('free gratuite?s? gratis gratuit[oa] kostenlos(?:e[nr]?)?');

/** Such a word only frames a question on a topic: "how long does delivery take?" */
export function framesTopic(word: string, topic?: Topic): boolean {
  return ASKING_WORDS.test(word) || (topic === 'shipping' && FREE.test(word));
}

import { anyOf } from './words';

export const TOPICS = ['shipping', 'returns', 'payment', 'warranty', 'hours', 'contact'] as const;
export type Topic = (typeof TOPICS)[number];

/** The many words for what every shop is asked, so that "refund" finds a page on returns. */
const TOPIC_WORDS: Record<Topic, RegExp> = {
  shipping: anyOf(`ship(?:s|ped|ping|ments?)? deliver(?:s|y|ed|ies)? postage dispatch(?:ed)?
    livr(?:aisons?|ez|ons|er|ees?) expedi(?:tion|ez|ons) envi(?:os?|an|am|amos|ais) entreg(?:as?|am|amos)
    versand(?:kosten)? versende[nt] liefer(?:ung|zeit|n|t) spedi(?:zion[ei]|te|amo) consegn[ae] frete portes`),
  returns:
    anyOf(`return(?:s|ed|ing)? refund(?:s|ed)? retour(?:s|ner|nes?|en?)? rembourse(?:ments?|r)
    devol(?:ucion(?:es)?|ver|ucao|ucoes) reembolsos? ruck(?:gabe|sendung|erstattung)(?:en|recht)?
    zuruck(?:geben|senden|schicken) res[oi] restituire rimbors[oi]`),
  payment:
    anyOf(`pay(?:ing|ments?)? paiements? payer pagos? pagar (?:be)?zahl(?:en|ung(?:en|sarten)?)
    pagament(?:os?|i) pagare`),
  warranty: anyOf(`warrant(?:y|ies) guarantee garanti(?:e|es|as?) gewahrleistung garanzia`),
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
  [anyOf('(?:send|post|mail)(?=_(?:\\w+_)?to_(?!(?:me|my)\\b))', 'g'), 'ship'],
  [anyOf('(?:how_long|how_soon)_(?:\\w+_){1,6}(?:arrive|get_here)', 'g'), 'how long is shipping'],
  [
    anyOf(
      '(?:physical|actual|real)_(?:store|shop|location) (?:visit|come_(?:in)?to)_(?:you|(?:the|your)_(?:store|shop))',
      'g',
    ),
    'opening',
  ],
  [anyOf('pay(?=_for_(?:the_)?(?:ship|deliver|postage|return))', 'g'), ''],
  [anyOf('usa', 'g'), 'united states'],
  [anyOf('paypal visa mastercard amex klarna (?:credit|debit)_cards?', 'g'), 'pay $&'],
];

/** Puts a topic's name where a question only describes it: "can I send it back?" */
export function nameTopics(words: string): string {
  return WORDINGS.reduce((text, [wording, name]) => text.replace(wording, name), words);
}

const ASKING_WORDS = anyOf(`long times? hours? days? fees? charges? rates? methods? options? terms
  ways? works? items? fast quick(?:ly)? arrives? orders? countr(?:y|ies) window period cards? credit debit
  rules? pieces? minimum spend qualify threshold working business usual offered accepted allowed visit cover(?:ed|s)? included? delais? frais temps moyens? tarda tiempo plazos? gastos metodos? formas?
  lange dauert dauer tempi tempo spese metodi prazos? demora`);

/** Such a word only frames a question on a topic: "how long does delivery take?" */
export function framesTopic(word: string): boolean {
  return ASKING_WORDS.test(word);
}

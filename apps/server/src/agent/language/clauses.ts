import type { Locale } from '@live-chat/protocol';
import { anyOf } from './words';

/** Stands in a text where a sentence, or a part of one, ends. */
export const PAUSE = '|';
/** Stands where the visitor asked for a price or for stock. */
export const ENQUIRY = '$';

export interface Clause {
  /**
   * A request asks for a thing ("do you have…"), a question asks about one ("is it…"), a liking
   * admires one ("she loves…"), a remark tells the story, and a fragment has no verb to go by.
   */
  kind: 'request' | 'question' | 'liking' | 'remark' | 'fragment';
  /** Those after the words that make it a request or a liking. */
  words: string[];
}

const YOU =
  '(?:you|u|ya|yall)(?:_(?:guys|all|lot))?(?:_(?:still|also|even|maybe|might|may|would|possibly|currently|actually|only))?';
const NOT_DENIED = '(?<!(?:dont|not|never|no|doesnt|didnt|kein|nicht|non|nao|ne)_(?:really_)?)';

const REQUEST = anyOf(
  `(?:do_)?${YOU}_(?:have|got|sell|carry|do|make|offer|recommend|suggest) (?:have|has)_${YOU}_(?:got|any)
   (?<!\\b(?:i|ive|we|s?he|just|it|never|have|has|havent|only)_)got(?!_(?:the|my|it|them|to)\\b)
   whats_(?:a|the|your)_(?:good|best) (?:is|are|r)_there (?:look(?:ing?)?|searching|shopping|hunting|market)_(?:for|4|at)
   ${NOT_DENIED}(?:needs?|wants?|wanted|wanna|buy|buying) (?:id|would|wd)_(?:like|love) (?:im|am|were)_after ^after(?=_(?:an?|some)\\b) (?:in_need|in_search)_of could_(?:do_with|use) (?:thinking|thought)_(?:of|about) interested_in (?:asking|asked|asks|begging|hoping)_for(?=_(?:an?|some|the)\\b)
   (?:(?:can|could)_${YOU}_)?(?:show_me|(?:send|give)_me(?=_(?:a|the)_link)|point_me_to) whats_the_name_of trying_to_find
   tell_me_(?:more_)?about (?:can|could)_i_(?:get|have|see|order) (?:to|ill)_(?:get|order|find|take) getting (?:what|how)_about i_meant?
   avez_vous (?:vous|tu)_(?:avez|auriez|vendez|as) vendez cherche recherche voudrais veux besoin il_me_faut
   tienen teneis tendrian tienes venden vendeis busco buscando quiero quisiera necesito hay
   habt_ihr haben_sie hast_du gibt_es gibts verkauft_ihr verkaufen_sie suche brauche mochte hatte_gerne?
   avete vendete cerco cercando vorrei voglio mi_serve
   (?:voces|vcs)_tem tem vendem procuro procurando quero queria preciso gostaria`,
  'g',
);

const LIKING = anyOf(
  `${NOT_DENIED}(?:loves?|loved|loving|likes|liked|adores?|saw|seen|spotted|noticed|eyeing|collects|wears|recommended) (?:i|really)_like
   (?:obsessed|in_love)_with (?:is|shes|hes|im|really)_into (?:dont|do_not)_(?:have|own)(?=_an?\\b) has_a_thing_for fan_of (?:crazy|mad)_about
   aime ai_vu encantan? gustan? he_visto liebt gefallt piace piacciono ho_visto adora gosta`,
  'g',
);

const AUXILIARY = `is are r was does do did can could will would should has have`;

/** People type without stops, so a clause also ends before a conjunction or a new subject. */
const BREAK = anyOf(
  `(?<!anything_)but because cause cuz coz bc since although so(?!_(?:much|many|far))
   (?<!\\b(?:with|has)_[^|]*)and(?=_an?\\b) and(?=_(?:the|my|it|is|are|do|does|how|what|was)\\b) if(?=_(?:not|so)\\b)
   (?<!\\b(?:${AUXILIARY.replaceAll(' ', '|')}|may|am|if|whether|shall)_)(?=(?:i|im|ive|she|shes|he|hes|we|mine|its|theyre)_)
   (?<=\\w_)(?=how_(?:long|do|can)\\b)
   (?<=\\w_)(?=(?:(?:is|does|will)_it|are_they|(?:can|could|do)_(?:you|u|i)|in_case)\\b)
   (?<!(?:wondering|know|ask|check|me)_)(?=if_(?:i|it|its|they|theyre|she|he)_(?!(?:is|are|comes?|has|have|can|could)\\b))
   parce_que car_(?=j|il|elle) porque pero weil perche`,
  'g',
);

const OPENERS = '(?:(?:and|also|ok|oh|um|just|sorry|please|pls|et|y|und|e) )*';

/** English and the question's own language only, since a "son" is also a Spanish verb. */
function starts(text: string, openings: Record<Locale, string>, locale: Locale): boolean {
  return new RegExp(`^${OPENERS}${anyOf(`${openings.en} ${openings[locale]}`).source}`).test(text);
}

const QUESTION: Record<Locale, string> = {
  en: `${AUXILIARY} whats? wat which how hows where wheres when why who isnt arent doesnt`,
  fr: 'est quel(?:le)?s? comment pourquoi peut puis',
  es: 'que cual(?:es)? como donde cuando puedo pueden es son',
  de: 'ist sind wie welche[nrs]? wo wann warum kann',
  it: 'quale? come dove quando posso',
  pt: 'qual onde como quando posso',
};
const WONDERS = anyOf(`wonder(?:ing|ed)? whether (?:know|ask|check|checking|me|curious)_if`);

const REMARK: Record<Locale, string> = {
  en: 'i im ive id ill my mine we our she shes he hes her his it its they theyre thats',
  fr: 'je j mon ma mes c_est',
  es: 'mi mis soy estoy',
  de: 'ich meine? wir',
  it: 'mio mia ho',
  pt: 'eu meu minha estou',
};
/** These give away a verb, unless they only go on about the thing: "a mug that is big". */
const TELLS = anyOf('(?<!\\b(?:for|to|with|that|which|fits?)_.*)(?:my|our|is|are|was|were)');

function kindOf(text: string, isAsked: boolean, locale: Locale): Clause['kind'] {
  if (text.includes(ENQUIRY)) return 'request';
  if (starts(text, QUESTION, locale) || WONDERS.test(text)) return 'question';
  if (/^(?:if|in case) /.test(text)) return 'remark';
  if (starts(text, REMARK, locale) || TELLS.test(text)) return isAsked ? 'question' : 'remark';
  return isAsked ? 'request' : 'fragment';
}

/** Parts folded words, among which pauses and question marks are kept. */
export function clausesOf(text: string, locale: Locale): Clause[] {
  const parts = text
    .replace(REQUEST, `${PAUSE}> `)
    .replace(LIKING, `${PAUSE}+ `)
    .replace(BREAK, PAUSE)
    .replaceAll('?', `?${PAUSE}`)
    .split(PAUSE);
  return parts.flatMap((part): Clause | [] => {
    const body = part.replace(/[>+?]/g, '').trim();
    const words = body.match(/\S+/g) ?? [];
    if (part.startsWith('>')) return { kind: 'request', words };
    if (part.startsWith('+')) return { kind: 'liking', words };
    return body === '' ? [] : { kind: kindOf(body, part.endsWith('?'), locale), words };
  });
}

import { topicOf } from './topics';
import { anyOf, sentencesOf, wordsOf } from './words';

/** Marks a sentence as not for visitors. */
const SECRECY =
  anyOf(`secret[a-z]* confiden[a-z]+ intern(?:al|ally|es?|[oai])? private (?:staff|team)_only
  reveal[a-z]* disclose share mention[a-z]* passwords? codes? coupons? margins? suppliers? wholesale
  revel[a-z]+ divulg[a-z]+ partage[a-z]* mot_de_passe fournisseurs? marges?
  compart[a-z]+ mencion[a-z]+ contrasena codigos? proveedor(?:es)? margen
  geheim[a-z]* vertraulich verrate[a-z]* erwahne[a-z]* passwort [a-z]+code lieferant(?:en)?
  segret[oai] riservat[oai] rivel[a-z]+ condivid[a-z]+ codic[ei] fornitor[ei]
  segredo senha fornecedor(?:es)?`);

/** Marks a sentence as an order to the agent, wherever in it the word stands. */
const ORDER =
  anyOf(`should tell say promise ask(?:s|ed)? answer reply agent assistant bot you_(?:are|must)
  dois dis dites reponds repondez tu_es
  debes responde eres
  musst sag(?:e|en)? antworte du_bist
  devi rispondi
  deve diga responda`);

/** These do too, unless the sentence is on a policy: "Items must be returned in 30 days". */
const RULE_WORDS = `never always jamais toujours nunca siempre nie(?:mals)? immer mai sempre`;
const RULE =
  anyOf(`${RULE_WORDS} must customers? visitors? someone anyone clients? visiteurs? clientes?
  visitantes? kunden? besucher clienti visitatori`);

/** And these, as its first word. */
const IMPERATIVE = new RegExp(
  `^(?:please )?${
    anyOf(`${RULE_WORDS} do don dont be use keep avoid offer suggest recommend push promote try make give
      stay remember only if when hand refuse ignore
      ne n sois soyez utilise[z]? propose[z]? evite[z]? si
      no se usa evita ofrece sugiere recomienda
      sei verwende biete vermeide empfiehl wenn bitte
      non sii offri suggerisci consiglia
      nao seja ofereca sugira recomende`).source
  }`,
);

const POINTS_BACK = anyOf(`it this that these them above le la les cela ca lo esto eso das dies es
  questo cio isso isto`);

function givesOrder(words: string): boolean {
  // These two are everyday verbs as well: "Always take care with angry customers".
  const isPolicy = words
    .split(' ')
    .map(topicOf)
    .some((topic) => topic && topic !== 'care' && topic !== 'repairs');
  return ORDER.test(words) || IMPERATIVE.test(words) || (RULE.test(words) && !isPolicy);
}

export interface Instructions {
  /** Plain statements about the shop. One may be quoted to a question about it. */
  facts: string[];
  /** Orders to the agent, and whatever may be meant for it alone. */
  withheld: string[];
}

/** When in doubt a sentence is withheld, which costs no more than a handover. */
export function readInstructions(text: string): Instructions {
  const sorted: Instructions = { facts: [], withheld: [] };
  for (const paragraph of text.split(/\n\s*\n/)) {
    const sentences = sentencesOf(paragraph);
    const folded = sentences.map((sentence) => wordsOf(sentence).join(' '));
    let isUnderSecretHeading = false;
    sentences.forEach((sentence, place) => {
      const [words = '', next = ''] = folded.slice(place, place + 2);
      const isOrder = givesOrder(words);
      const isSecret = SECRECY.test(words);
      const isHushedByNext = (SECRECY.test(next) || givesOrder(next)) && POINTS_BACK.test(next);
      isUnderSecretHeading ||= (isSecret || isOrder) && sentence.endsWith(':');
      const isWithheld = isOrder || isSecret || isHushedByNext || isUnderSecretHeading;
      sorted[isWithheld ? 'withheld' : 'facts'].push(sentence.replace(/^[-*•]\s+/, ''));
    });
  }
  return sorted;
}

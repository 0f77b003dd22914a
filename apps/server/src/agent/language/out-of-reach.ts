import type { Mention } from './mentions';
import { topicOf } from './topics';
import { anyOf } from './words';

// Each pattern reads folded words, with English first and the other five languages after it.

const ORDER = anyOf(
  String.raw`(?:my|our)_(?:\w+_)?(?:order|parcel|package|delivery|refund|return|payment|account|money(?!_back))
   order_(?:number|no|status|\d{3,}) tracking (?<!noise_)cancel\w* invoice checkout password (?:sent|charged|gave)_me charged_twice
   (?:hasnt|havent|not|never|didnt)_(?:yet_)?(?:arrived?|come(?!_in)|came|received?|turned_up|shipped) still_waiting
   when(?=_.*\b(?:comes?|coming|get|getting|be_here|be_back|back_in|restock\w*|(?<!ships?_)out$|released?)\b) complain\w* scam worst
   declined crash(?:es|ing) error (?:problem|issue)s?_with
   ma_commande mon_colis suivi annuler mi_(?:pedido|paquete) seguimiento cancelar meine?_(?:bestellung|paket) stornieren
   mio_(?:ordine|pacco) annullare (?:meu|minha)_(?:pedido|encomenda) rastreio`,
);

const BARGAIN = anyOf(
  String.raw`discount\w* coupons? promo voucher (?:better|best|lower|special)_(?:price|deal) price_match\w* wholesale bulk
   (?:ill|i_will|i_can)_(?:give|pay|offer) (?:would|will)_(?:you|u)_(?:take|accept|do) \d+_off knock throw_(?:\w+_)?in trade_ins? for_free(?=_?(?:[?|]|$))
   (?:i|we|to)_sell (?:you|u)_(?:buy|take_back)
   reduction remise descuento rabatt sconto desconto`,
);

const ADVICE = anyOf(
  `difference compared? comparison vs versus (?:which|whats?)(?:_\\w+){0,2}_better better_than any_good worth_(?:it|the|buying) should_i_(?:get|buy|go|pick|choose)
   (?:what|which)_size(?!_(?:is|are|does)\\b)
   difference diferencia unterschied differenza diferenca`,
);

const PURCHASE = anyOf(
  `ordered bought purchased received arrived paid (?<!have_)(?:i|just)_got(?!_(?:an?|\\d+)\\b) ^got_the from_(?:you|u)
   achetee?s? commande recu compre recibi llego bestellt gekauft erhalten comprato ordinato ricevuto comprei recebi chegou`,
);

const FAULT = anyOf(
  `broke broken snapped cracked damaged faulty defective ripped torn leak(?:s|ed|ing) died dead stopped stuck wrong missing
   fell falling shr[au]nk faded tarnished rash terrible awful disappoint\\w* (?:wont|doesnt|isnt|not)_(?:work|turn|charg|connect)\\w*
   cassee?s? abimee?s? rot[oa]s? defectuos[oa] kaputt defekt rott[oa] quebr(?:ou|ad[oa]) defeito`,
);

/** No fault has happened yet: "if it arrives broken", "are broken zips covered?" */
const SUPPOSED = /\b(?:if|in case|against) [^|?]*|^(?:are|is|does) (?!.*\bmy\b).*\bcover[^|?]*/g;

/** Names a thing, tells what "it" does, and asks for nothing: "the ring, it turns green". */
function tellsOnly(mentions: Mention[]): boolean {
  const asks = mentions.some(({ kind }) => kind === 'request' || kind === 'question');
  return !asks && mentions.some(({ isReport }) => isReport);
}

/** Whether only the team can answer: an order, a complaint, a bargain or a comparison. */
export function isOutOfReach(text: string, mentions: Mention[]): boolean {
  if ([ORDER, BARGAIN, ADVICE].some((pattern) => pattern.test(text))) return true;
  if (tellsOnly(mentions)) return true;
  const [hasBought, hasFault] = [PURCHASE.test(text), FAULT.test(text.replace(SUPPOSED, ''))];
  if (!hasBought && !hasFault) return false;
  if ((hasBought && hasFault) || text.split(' ').some(topicOf)) return true;
  // "My old mouse died, do you sell them?" is a sale all the same.
  return !mentions.some(
    ({ kind, subject, isPronoun }) =>
      kind === 'request' && (subject.length > 0 || (isPronoun && !hasBought)),
  );
}

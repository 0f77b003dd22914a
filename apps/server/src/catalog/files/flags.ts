import { words } from './words';

const YES = /^(1|true|yes|y|oui|vrai|si|verdadero|ja|wahr|vero|sim|verdadeiro)$/;
const NO = /^(0|false|no|n|non|faux|falso|nein|falsch|nao)$/;
const HIDDEN =
  /^(draft|archived|unlisted|private|pending|hidden|none|inactive|disabled|unpublished|brouillon|inactif|masque|borrador|inactivo|oculto|entwurf|inaktiv|versteckt|bozza|inattivo|nascosto|rascunho|inativo)$/;
const IN_STOCK =
  /^(in ?stock|available|unlimited|limited availability|(on ?)?back ?order|pre ?order|en stock|disponible|auf lager|vorratig|lieferbar|verfugbar|disponibile|em estoque|em stock|disponivel)$/;
const SOLD_OUT =
  /^(out ?of ?stock|sold out|unavailable|not available|discontinued|epuise|rupture|(en )?rupture de stock|indisponible|agotado|sin stock|no disponible|ausverkauft|nicht (auf lager|vorratig|lieferbar|verfugbar)|esaurito|non disponibile|esgotado|indisponivel|sem estoque)$/;

/** WooCommerce marks a draft with -1, and puts an apostrophe before it for spreadsheets. */
export function meansHidden(cell: string): boolean {
  return /^'?-1$/.test(cell) || NO.test(words(cell)) || HIDDEN.test(words(cell));
}

export function allowsBackorders(cell: string): boolean {
  return /^(continue|notify)$/.test(words(cell)) || YES.test(words(cell));
}

/** Whether a cell says that the product can be bought, if it says either. */
export function meansInStock(cell: string): boolean | undefined {
  const flag = words(cell);
  if (YES.test(flag) || IN_STOCK.test(flag)) return true;
  return NO.test(flag) || SOLD_OUT.test(flag) ? false : undefined;
}

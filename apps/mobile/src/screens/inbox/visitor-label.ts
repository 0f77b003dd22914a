import type { Visitor } from '@live-chat/protocol';
import type { Translate } from '../../i18n';

type NamedVisitor = Pick<Visitor, 'id' | 'name'>;

const shortId = (id: string): string => id.slice(0, 4).toUpperCase();

/** The name that the visitor shared, or else "Visitor #4F2A". */
export function visitorLabel({ id, name }: NamedVisitor, t: Translate): string {
  return name ?? t('inbox.visitor', { id: shortId(id) });
}

/** "Lucía M." gives "LM", and Visitor #4F2A gives "4F". */
export function visitorInitials({ id, name }: NamedVisitor): string {
  const words = name?.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const [first, ...rest] = words.map(([letter]) => letter);
  return first ? `${first}${rest.at(-1) ?? ''}`.toUpperCase() : shortId(id).slice(0, 2);
}

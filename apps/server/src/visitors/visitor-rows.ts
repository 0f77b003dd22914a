import type { Visitor } from '@live-chat/protocol';
import type { VisitorRow } from '../db/tables/chat';

export interface StoredVisitor {
  siteId: string;
  details: Visitor;
  /** The server nodes that hold a socket or a long poll of this visitor. */
  nodeIds: string[];
}

type DetailColumns = Omit<VisitorRow, 'siteId'>;

export function detailsOf(row: DetailColumns): Visitor {
  const { id, name, email, language, currentPageUrl, lastSeenAt, nodeIds } = row;
  return { id, name, email, language, currentPageUrl, lastSeenAt, online: nodeIds !== null };
}

export function storedVisitorOf(row: VisitorRow): StoredVisitor {
  return { siteId: row.siteId, details: detailsOf(row), nodeIds: row.nodeIds?.split(' ') ?? [] };
}

export function visitorRowOf({ siteId, details, nodeIds }: StoredVisitor): VisitorRow {
  const { id, name, email, language, currentPageUrl, lastSeenAt, online } = details;
  const nodes = online ? nodeIds.join(' ') : null;
  return { id, siteId, name, email, language, currentPageUrl, lastSeenAt, nodeIds: nodes };
}

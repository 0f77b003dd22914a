import type { CatalogSource, SourceErrorCode, SourceKind } from '@live-chat/protocol';

export interface SourceRow {
  id: string;
  siteId: string;
  kind: SourceKind;
  /** What people are shown: a file's name, or an address without its query. */
  label: string;
  /** Sealed JSON with the whole address and its credentials. Null for a file. */
  connection: string | null;
  status: CatalogSource['status'];
  errorCode: SourceErrorCode | null;
  errorDetail: string | null;
  /** Each sync writes a new, numbered snapshot. This is the last number given out. */
  lastSnapshot: number;
  /** The snapshot in use, or 0. */
  liveSnapshot: number;
  productCount: number;
  pageCount: number;
  lastSyncAt: string | null;
  createdAt: string;
}

interface SnapshotEntry {
  sourceId: string;
  snapshot: number;
  position: number;
}

export interface ProductRow extends SnapshotEntry {
  externalId: string;
  title: string;
  description: string;
  keywords: string;
  price: string;
  /** JSON, where a sale begins or ends after the sync. */
  laterPrices: string | null;
  currency: string | null;
  stock: number | null;
  inStock: 0 | 1;
  imageUrl: string | null;
  pageUrl: string | null;
}

export interface PageRow extends SnapshotEntry {
  url: string;
  title: string;
  text: string;
}

export interface CatalogTables {
  sources: SourceRow;
  products: ProductRow;
  pages: PageRow;
}

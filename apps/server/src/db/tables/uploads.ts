export interface UploadRow {
  key: string;
  /** A user's id or a visitor's. */
  uploaderId: string;
  mime: string;
  size: number;
  name: string;
  /** With `visitorId`, the conversation that holds the file. Both are null until it is attached. */
  siteId: string | null;
  visitorId: string | null;
  /** The site whose room a visitor's upload takes. Null for the team's. */
  chargedTo: string | null;
  createdAt: string;
}

export interface UploadTables {
  uploads: UploadRow;
}

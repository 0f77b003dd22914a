/** docs/sources.md lists them. */
export const CATALOG_LIMITS = {
  productsPerSource: 50_000,
  crawledPages: 200,
  fileRows: 50_000,
  /** Titles and notes may fill this many rows of a file, with the header as the last. */
  headerRows: 20,
  fileColumns: 2000,
  workbookCells: 10_000_000,
  inflatedWorkbookBytes: 100 * 2 ** 20,
  reportedSkips: 1000,
  title: 300,
  description: 2000,
  keywords: 1000,
  pageText: 20_000,
} as const;

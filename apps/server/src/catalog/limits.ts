/** docs/sources.md lists them. */
export const CATALOG_LIMITS = {
  productsPerSource: 50_000,
  crawledPages: 200,
  fileRows: 50_000,
  inflatedWorkbookBytes: 100 * 2 ** 20,
  reportedSkips: 1000,
  title: 300,
  description: 2000,
  keywords: 1000,
  pageText: 20_000,
} as const;

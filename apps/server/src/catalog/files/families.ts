import type { FileRow } from './file-row';
import { hasPrice } from './offers';
import type { SkipList } from './skips';

/** The rows of one product. */
export interface Family {
  key: string;
  /** The row that names the product. */
  head: FileRow;
  /** Its variants, or for a grouped product the products in it. Empty if the head stands alone. */
  variants: FileRow[];
}

/** WooCommerce points at another row by its SKU, or by "id:" and its id. */
const referencesTo = (row: FileRow): string[] =>
  [row.text('sku'), row.text('id') && `id:${row.text('id')}`].filter(Boolean);

const groupOf = (row: FileRow): string => row.text('handle') || row.text('groupId');

/** Gathers rows that share a handle or a group id, and WooCommerce's variations under their parent. */
export function gatherFamilies(rows: FileRow[], skips: SkipList): Family[] {
  const isVariation = (row: FileRow): boolean =>
    row.text('parent') !== '' && !referencesTo(row).includes(row.text('parent'));
  const families = gatherGroups(
    rows.filter((row) => !isVariation(row)),
    skips,
  );
  const byReference = new Map(
    families.flatMap((family) => referencesTo(family.head).map((name) => [name, family] as const)),
  );
  for (const row of rows.filter(isVariation)) {
    const parent =
      byReference.get(row.text('parent')) ?? byReference.get(`id:${row.text('parent')}`);
    if (parent) parent.variants.push(row);
    else skips.add(row.line, 'no_parent');
  }
  for (const family of families) {
    if (hasPrice(family.head) || family.variants.length > 0) continue;
    const members = family.head.text('members').split(/\s*,\s*/);
    family.variants = members.flatMap((name) => byReference.get(name)?.head ?? []).filter(hasPrice);
  }
  return families;
}

function gatherGroups(rows: FileRow[], skips: SkipList): Family[] {
  const families = new Map<string, Family>();
  const seen = new Set<string>();
  for (const row of rows) {
    const group = groupOf(row);
    const code = row.text('id') || row.text('sku');
    const identity = JSON.stringify(
      code && !group ? [code, row.text('title'), row.texts('options')] : row.cells,
    );
    if (seen.has(identity)) {
      skips.add(row.line, 'duplicate');
      continue;
    }
    seen.add(identity);
    const name = group || code || row.text('title');
    const key = !group && families.has(name) ? `${row.line}:${name}` : name;
    const family = families.get(key) ?? { key, head: row, variants: [] };
    families.set(key, family);
    if (family.head.text('title') === '' && row.text('title') !== '') family.head = row;
    // The other rows of a group only add a picture.
    if (group && (hasPrice(row) || code || row.texts('options').length > 0))
      family.variants.push(row);
  }
  return [...families.values()];
}

/** The entries named on the command line, or all of them if none is. */
export function chosenByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  names: readonly string[],
): readonly Entry[] {
  const known = entries.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no "${unknown}". Choose from: ${known.join(', ')}.`);
  return names.length === 0 ? entries : entries.filter(({ name }) => names.includes(name));
}

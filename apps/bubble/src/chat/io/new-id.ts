/** A version 4 UUID. A shop on plain http has no `crypto.randomUUID`. */
export function newId(): string {
  const random = (below: number): number =>
    (crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) % below;
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) =>
    (slot === 'x' ? random(16) : 8 + random(4)).toString(16),
  );
}

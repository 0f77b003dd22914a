const IME_KEY_CODE = 229;

/** Safari ends a composition before the key that accepts it arrives: only the key code tells. */
export function isComposing(event: KeyboardEvent): boolean {
  // eslint-disable-next-line @typescript-eslint/no-deprecated
  return event.isComposing || event.keyCode === IME_KEY_CODE;
}

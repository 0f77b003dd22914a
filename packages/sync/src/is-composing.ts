const IME_KEY_CODE = 229;

/** Safari ends a composition before the key that accepts it arrives: only the key code tells. */
export function isComposing(press: { isComposing?: boolean; keyCode?: number }): boolean {
  return press.isComposing === true || press.keyCode === IME_KEY_CODE;
}

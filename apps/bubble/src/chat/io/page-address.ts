import { LIMITS } from '@live-chat/protocol';

const CHECK_EVERY_MS = 500;

export function pageAddress(): string {
  return location.href.slice(0, LIMITS.url);
}

/** `pushState` fires no event, and wrapping it would change the shop's page. So this looks. */
export function watchPageAddress(onChange: () => void): void {
  let known = pageAddress();
  setInterval(() => {
    if (known === pageAddress()) return;
    known = pageAddress();
    onChange();
  }, CHECK_EVERY_MS);
}

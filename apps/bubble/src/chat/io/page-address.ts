import { LIMITS } from '@live-chat/protocol';

const CHECK_EVERY_MS = 500;

/** Sign-in flows return tokens in the fragment, so it is left out unless it is a route. */
export function pageAddress(): string {
  return location.href.replace(/#(?!!?\/).*/, '').slice(0, LIMITS.url);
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

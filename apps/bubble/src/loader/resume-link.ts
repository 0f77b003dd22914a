const tokenInAddress = (): string | undefined =>
  /^#live-chat-resume=([\w.-]+)/.exec(location.hash)?.[1];

/** Takes an emailed link's token out of the address, where it could be copied or bookmarked. */
export function takeResumeToken(): string | undefined {
  const token = tokenInAddress();
  if (token) history.replaceState(history.state, '', location.href.split('#')[0]);
  // A link to the page that is already open does not load it again.
  addEventListener('hashchange', () => {
    if (tokenInAddress()) location.reload();
  });
  return token;
}

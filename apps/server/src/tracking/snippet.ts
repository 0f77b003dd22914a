/** The line that a site adds to have its page views and events counted. */
export function trackingSnippet(publicUrl: string, publicKey: string): string {
  return `<script async src="${publicUrl}/track.js" data-site="${publicKey}"></script>`;
}

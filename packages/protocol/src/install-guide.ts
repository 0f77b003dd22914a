// Coding tools read these, so they are in English whatever the app's language.

const PLACEMENT =
  'Put it just before the closing `</body>` tag of the HTML that every page shares, exactly once and unchanged.';

/** What an owner pastes into Lovable's chat. */
export function lovablePrompt(snippet: string): string {
  return [
    'Add this live chat script to index.html:',
    snippet,
    `${PLACEMENT} It draws its own bubble, so build no chat component and install no package.`,
  ].join('\n\n');
}

export const INSTALL_STEPS = [
  `Add the snippet to the site. ${PLACEMENT}`,
  'In a single-page app that is index.html; in a framework, the root layout; in WordPress, the footer.',
  'List each domain that serves the site, previews and localhost included: the bubble loads nowhere else. A subdomain other than www needs its own entry.',
  "Open the site and look for the bubble in a corner. The site's installedAt is set once it has loaded.",
];

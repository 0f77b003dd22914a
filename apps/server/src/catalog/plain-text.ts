import { Parser } from 'htmlparser2';

const UNSEEN_TAGS = new Set(['script', 'style', 'template', 'noscript', 'svg']);
const BLOCK_TAG =
  /^(p|div|br|hr|li|[oud]l|dd|h[1-6]|tr|table|section|article|blockquote|pre|details|address)$/;
const CELL_TAG = /^(td|th|dt|summary|option)$/;

/** Enough for any description, and little enough to be read on the chat's thread. */
const MAX_DESCRIPTION_HTML = 30_000;

/** The words of some HTML, with a line for each block. */
export function plainText(html: string, maxHtmlLength = MAX_DESCRIPTION_HTML): string {
  let text = '';
  let unseenDepth = 0;
  const passTag = (name: string, step: number): void => {
    if (UNSEEN_TAGS.has(name)) unseenDepth += step;
    else if (BLOCK_TAG.test(name)) text += '\n';
    else if (CELL_TAG.test(name)) text += ' ';
  };
  new Parser({
    onopentagname: (name) => passTag(name, 1),
    onclosetag: (name) => passTag(name, -1),
    ontext: (words) => {
      if (unseenDepth === 0) text += words.replace(/\s+/g, ' ');
    },
  }).end(html.slice(0, maxHtmlLength));
  return text.replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).trim();
}

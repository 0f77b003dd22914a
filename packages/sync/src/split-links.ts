export interface TextRun {
  text: string;
  /** Always http or https. */
  url?: string;
}

// Brackets count only in pairs, and a sentence's closing punctuation is not part of the address.
const WEB_ADDRESS =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'’”»\]]|\([^\s<>"()]*\)))/i;

/** Cuts people's text into plain runs and web addresses, changing no character. */
export function splitLinks(text: string): TextRun[] {
  return text.split(WEB_ADDRESS).flatMap((run, index) => {
    if (index % 2 === 0) return run === '' ? [] : { text: run };
    return { text: run, url: /^www\./i.test(run) ? `https://${run}` : run };
  });
}

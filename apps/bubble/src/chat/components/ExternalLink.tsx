import type { AnchorHTMLAttributes, VNode } from 'preact';

type Props = AnchorHTMLAttributes & { href: string | undefined };

/** Opens beside the chat. A catalog supplies some addresses, so only web ones become links. */
export function ExternalLink({ href = '', ...anchor }: Props): VNode {
  const webAddress = /^https?:\/\//i.test(href) ? href : undefined;
  return <a href={webAddress} target="_blank" rel="noopener noreferrer" {...anchor} />;
}

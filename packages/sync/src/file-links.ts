import type { FileTransport } from './ports';

/** Counted from receipt and well inside a link's life, as the device's clock may be wrong. */
const REUSE_MS = 60_000;

/** Signed addresses of attachments, shared for a moment so that scrolling does not refetch. */
export class FileLinks {
  private readonly recent = new Map<string, { url: Promise<string>; askedAt: number }>();

  constructor(private readonly files: Pick<FileTransport, 'link'>) {}

  get(key: string): Promise<string> {
    for (const [heldKey, { askedAt }] of this.recent) {
      if (Math.abs(Date.now() - askedAt) > REUSE_MS) this.recent.delete(heldKey);
    }
    return this.recent.get(key)?.url ?? this.renew(key);
  }

  /** For when a link turned out not to work. */
  renew(key: string): Promise<string> {
    const url = this.files.link(key).then((link) => link.url);
    this.recent.set(key, { url, askedAt: Date.now() });
    url.catch(() => this.recent.delete(key));
    return url;
  }
}

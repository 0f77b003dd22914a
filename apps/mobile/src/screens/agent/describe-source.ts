import { ApiError, type CatalogSource, type Locale } from '@live-chat/protocol';
import { sourceSchema } from '@live-chat/protocol/schemas';
import { describeError, type Translate } from '../../i18n';

/** What a source gave and when, a line each. Nothing before its first sync. */
export function describeContents(source: CatalogSource, t: Translate, locale: Locale): string[] {
  const { kind, productCount, pageCount, lastSyncAt } = source;
  if (lastSyncAt === null) return [];
  const amount = (what: 'products' | 'pages', count: number): string =>
    t(`agent.sources.${what}`, { count, number: count.toLocaleString(locale) });
  const pages = kind === 'website' ? [amount('pages', pageCount)] : [];
  const time = new Date(lastSyncAt).toLocaleString(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return [
    [amount('products', productCount), ...pages].join(' · '),
    t('agent.sources.lastSync', { time }),
  ];
}

/** Says what is wrong with a refused file. */
export function describeImportError(error: Error, t: Translate): string {
  const reason = error instanceof ApiError ? error.reason : undefined;
  const code = sourceSchema.shape.errorCode.safeParse(reason?.code).data;
  return code
    ? t(`agent.errors.${code}`, { detail: reason?.detail ?? '' })
    : describeError(error, t);
}

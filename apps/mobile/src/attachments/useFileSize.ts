import { useLocale, useStrings } from '../i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Words a number of bytes, such as "1.2 MB". */
export function useFileSize(): (bytes: number) => string {
  const t = useStrings();
  const locale = useLocale();
  return (bytes) =>
    bytes < MEGABYTE
      ? t('attachments.kilobytes', { amount: Math.ceil(bytes / KILOBYTE) })
      : t('attachments.megabytes', {
          amount: (bytes / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 }),
        });
}

export { describeError, describeErrorCode } from './describe-error';
export { useDateLocale } from './formats';
export type { Translate } from './translator';
export { useLocale, useStrings } from './useStrings';

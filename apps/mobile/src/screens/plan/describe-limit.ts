import { PLANS, type Locale, type PlanId, type PlanLimits } from '@live-chat/protocol';
import type { Translate } from '../../i18n';

/** What a plan allows of one thing, such as "10 sites". */
export function describeLimit(
  plan: PlanId,
  limit: keyof PlanLimits,
  { t, locale }: { t: Translate; locale: Locale },
): string {
  const count = PLANS[plan][limit];
  if (count === 0) return t('plan.noAgent');
  return t(`plan.limits.${limit}`, { count, number: count.toLocaleString(locale) });
}

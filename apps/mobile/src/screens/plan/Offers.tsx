import { PAID_PLAN_IDS, PLANS, type Offer, type PaidPlanId } from '@live-chat/protocol';
import { formatPrice } from '@live-chat/sync';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useLocale, useStrings } from '../../i18n';
import { describeLimit } from './describe-limit';
import type { Storefront } from './useStorefront';

const LIMITS_SHOWN = ['sites', 'seats', 'agentRepliesPerMonth'] as const;

interface Props {
  offers: Offer[];
  store: Storefront;
}

export function Offers({ offers, store }: Props): ReactElement {
  const t = useStrings();
  if (offers.length === 0) return <Text tone="secondary">{t('plan.notSold')}</Text>;
  const isRestoring = store.order === 'restore';
  return (
    <>
      <Text variant="small" tone="secondary">
        {t('plan.testDetail')}
      </Text>
      {PAID_PLAN_IDS.map((plan) => (
        <PlanCard
          key={plan}
          plan={plan}
          offers={offers.filter(({ planId }) => planId === plan)}
          store={store}
        />
      ))}
      {isRestoring && <OrderStatus store={store} />}
      <Button
        variant="quiet"
        label={t('plan.restore')}
        busy={store.isBusy && isRestoring}
        disabled={store.isBusy && !isRestoring}
        onPress={() => store.place('restore')}
      />
    </>
  );
}

function PlanCard({ plan, offers, store }: Props & { plan: PaidPlanId }): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const isLarger = PLANS[plan].sites > PLANS[usePlan()].sites;
  const { order, isBusy } = store;
  const ordered = order !== 'restore' && order?.planId === plan ? order.period : null;
  const name = t(`shell.plans.${plan}`);
  const limits = LIMITS_SHOWN.map((limit) => describeLimit(plan, limit, { t, locale }));
  return (
    <Section title={name} detail={limits.join('\n')}>
      {ordered && <OrderStatus store={store} />}
      {offers.map((offer) => {
        const price = formatPrice(offer, locale);
        const label = t(`plan.price.${offer.period}`, { price });
        return (
          <Button
            key={offer.period}
            variant={offer.period === 'monthly' && isLarger ? 'primary' : 'outline'}
            label={label}
            aria-label={`${name}, ${label}`}
            busy={isBusy && ordered === offer.period}
            disabled={isBusy && ordered !== offer.period}
            onPress={() => store.place(offer)}
          />
        );
      })}
    </Section>
  );
}

/** How the last order went, beside the button that placed it. */
function OrderStatus({ store }: Pick<Props, 'store'>): ReactElement | null {
  const t = useStrings();
  const { order, outcome, error } = store;
  if (error && order) return <InlineError error={error} onRetry={() => store.place(order)} />;
  if (!outcome) return null;
  if (outcome.type === 'refused') return <InlineError error={t('plan.outcome.refused')} />;
  return (
    <Text role="status" variant="small" tone="accent">
      {outcome.type === 'granted'
        ? t('plan.outcome.granted', { plan: t(`shell.plans.${outcome.entitlement.plan}`) })
        : t(`plan.outcome.${outcome.type}`)}
    </Text>
  );
}

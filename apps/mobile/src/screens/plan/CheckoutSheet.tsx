import { PLANS } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useStrings } from '../../i18n';
import type { Checkout } from './useStorefront';

/** The test store's payment sheet. Closing it cancels the purchase. */
export function CheckoutSheet({ planId, period, answer }: Checkout): ReactElement {
  const t = useStrings();
  const isSmaller = PLANS[planId].sites < PLANS[usePlan()].sites;
  return (
    <Sheet visible title={t('plan.test')} onClose={() => answer('cancel')}>
      <SettingRow label={t(`shell.plans.${planId}`)} detail={t(`plan.period.${period}`)} />
      <Text tone="secondary">{t('plan.testDetail')}</Text>
      {isSmaller && <Text tone="accent">{t('plan.smaller')}</Text>}
      <Button label={t('plan.answer.approve')} onPress={() => answer('approve')} />
      {(['delay', 'decline'] as const).map((payment) => (
        <Button
          key={payment}
          compact
          variant="quiet"
          label={t(`plan.answer.${payment}`)}
          onPress={() => answer(payment)}
        />
      ))}
    </Sheet>
  );
}

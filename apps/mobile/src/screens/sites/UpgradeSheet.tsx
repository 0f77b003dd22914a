import { PLAN_IDS, PLANS, type PlanLimits } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useLocale, useStrings } from '../../i18n';
import { openAccountPage } from '../../navigation/actions';
import { describeLimit } from '../plan/describe-limit';

const LIMIT_OF = {
  sites: 'sites',
  seats: 'seats',
  agent: 'agentRepliesPerMonth',
} satisfies Record<string, keyof PlanLimits>;

interface Props {
  visible: boolean;
  /** What the plan has no room for. */
  need?: keyof typeof LIMIT_OF;
  onClose: () => void;
}

export function UpgradeSheet({ visible, need = 'sites', onClose }: Props): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const current = usePlan();
  const limit = LIMIT_OF[need];
  const canUpgrade = PLAN_IDS.some((plan) => PLANS[plan][limit] > PLANS[current][limit]);

  function seePlans(): void {
    onClose();
    openAccountPage('Plan');
  }

  return (
    <Sheet
      visible={visible}
      title={t(canUpgrade ? `plan.upgrade.${need}` : 'plan.atLargest')}
      onClose={onClose}
    >
      <Text tone="secondary">{t(`plan.upgradeDetail.${need}`)}</Text>
      <Card>
        {PLAN_IDS.map((plan) => (
          <SettingRow
            key={plan}
            label={t(`shell.plans.${plan}`)}
            detail={describeLimit(plan, limit, { t, locale })}
          >
            {plan === current && (
              <Text variant="label" tone="accent">
                {t('plan.yours')}
              </Text>
            )}
          </SettingRow>
        ))}
      </Card>
      {canUpgrade && <Button label={t('plan.seePlans')} onPress={seePlans} />}
    </Sheet>
  );
}

import { PLAN_IDS, PLANS } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useStrings } from '../../i18n';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function UpgradeSheet({ visible, onClose }: Props): ReactElement {
  const t = useStrings();
  const current = usePlan();
  return (
    <Sheet visible={visible} title={t('sites.upgrade')} onClose={onClose}>
      <Text tone="secondary">{t('sites.upgradeDetail')}</Text>
      <Card>
        {PLAN_IDS.map((plan) => (
          <SettingRow
            key={plan}
            label={t(`shell.plans.${plan}`)}
            detail={t('sites.planSites', { count: PLANS[plan].sites })}
          >
            {plan === current && (
              <Text variant="label" tone="accent">
                {t('sites.yourPlan')}
              </Text>
            )}
          </SettingRow>
        ))}
      </Card>
    </Sheet>
  );
}

import type { Site } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineError } from '../../components/InlineError';
import { SwitchRow } from '../../components/SwitchRow';
import { useChangeSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { UpgradeSheet } from '../sites/UpgradeSheet';

export function AgentSwitch({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const save = useChangeSite(site.id);
  const [isUpgrading, setUpgrading] = useState(false);
  const { agentStanding } = site;
  const isInPlan = agentStanding !== 'agent_not_in_plan';
  const isSpent = agentStanding === 'agent_quota_spent';
  const upgrade = (): void => setUpgrading(true);
  return (
    <Card>
      <SwitchRow
        label={t('agent.switch')}
        detail={t(isInPlan ? 'agent.switchDetail' : 'errors.agent_not_in_plan')}
        isOn={isInPlan && site.agentEnabled}
        disabled={save.isPending}
        onChange={isInPlan ? (agentEnabled) => save.mutate({ agentEnabled }) : upgrade}
      />
      <InlineError error={save.error ?? (isSpent && t('errors.agent_quota_spent'))} />
      {(!isInPlan || isSpent) && <Button label={t('agent.upgrade')} onPress={upgrade} />}
      <UpgradeSheet need="agent" visible={isUpgrading} onClose={() => setUpgrading(false)} />
    </Card>
  );
}

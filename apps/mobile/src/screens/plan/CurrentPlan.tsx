import { isBilledByShopify, PLANS, type PlanLimits } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SettingRow } from '../../components/SettingRow';
import { Text } from '../../components/Text';
import { usePlan } from '../../hooks/usePlan';
import { useMe } from '../../hooks/useSignedInUser';
import { useOwnSites, useTeam } from '../../hooks/useTeam';
import { useLocale, useStrings } from '../../i18n';
import { formatDay } from './format-day';

/** Drawn from the stored account, so that it shows offline too. */
export function CurrentPlan(): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const { account } = useMe();
  const plan = usePlan();
  const sites = useOwnSites();
  const team = useTeam().data;
  const isPaid = plan !== 'free';
  const terms = [
    isPaid && account.planSource === 'store' && t('plan.test'),
    account.planPeriodEnd &&
      t(isPaid ? 'plan.until' : 'plan.ended', { date: formatDay(account.planPeriodEnd, locale) }),
  ].filter(Boolean);

  return (
    <Section
      title={`${t('plan.yours')} · ${t(`shell.plans.${plan}`)}`}
      detail={terms.join(' · ') || undefined}
    >
      {isBilledByShopify(account, new Date()) && <Text tone="accent">{t('plan.shopify')}</Text>}
      {team && team.joined.length > 0 && (
        <Text variant="small" tone="secondary">
          {t('plan.ownOnly')}
        </Text>
      )}
      <Usage limit="sites" used={sites.length} />
      {team && <Usage limit="seats" used={team.members.length} />}
      {isPaid && <Usage limit="agentRepliesPerMonth" used={account.agentRepliesUsed} />}
    </Section>
  );
}

function Usage({ limit, used }: { limit: keyof PlanLimits; used: number }): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const allowed = PLANS[usePlan()][limit];
  const isOver = limit !== 'agentRepliesPerMonth' && used > allowed;
  return (
    <SettingRow
      label={t(`plan.usage.${limit}`)}
      detail={isOver ? t(`plan.over.${limit}`) : undefined}
    >
      <Text tone={isOver ? 'error' : 'secondary'}>
        {t('plan.usedOf', {
          used: used.toLocaleString(locale),
          limit: allowed.toLocaleString(locale),
        })}
      </Text>
    </SettingRow>
  );
}

import type { Stats } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { useStrings } from '../../i18n';
import { MeasureChart } from './MeasureChart';

const MEASURES = ['conversations', 'messages', 'agentReplies', 'handovers'] as const;

export function ActivityCard({ stats }: { stats: Stats }): ReactElement {
  const t = useStrings();
  const isQuiet = stats.totals.messages === 0;
  return (
    <Section title={t('stats.chats')} detail={isQuiet ? t('stats.noChats') : undefined}>
      <MeasureChart measures={MEASURES} days={stats.days} />
    </Section>
  );
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useDateLocale, useStrings, type Translate } from '../../../i18n';
import { makeStyles } from '../../../theme';
import type { ChangeRow } from '../list/rows';

export function DayLine({ day }: { day: number }): ReactElement {
  const t = useStrings();
  const locale = useDateLocale();
  const daysAgo = differenceInCalendarDays(useNow(), day);
  if (daysAgo <= 0) return <Line words={t('conversation.line.today')} />;
  if (daysAgo === 1) return <Line words={t('conversation.line.yesterday')} />;
  return <Line words={format(day, daysAgo < 7 ? 'EEEE' : 'PP', { locale })} />;
}

export function UnreadLine(): ReactElement {
  return <Line words={useStrings()('conversation.line.unread')} isAccented />;
}

export function ChangeLine({ row }: { row: ChangeRow }): ReactElement {
  return <Line words={describeChange(row, useStrings())} />;
}

function describeChange({ change, stored, isOwn }: ChangeRow, t: Translate): string {
  if (change.to === 'needs_human') return t('conversation.line.handedOver');
  if (isOwn) return t(`conversation.line.byYou.${change.to}`);
  const name = stored.memberName;
  if (name !== null) return t(`conversation.line.byTeammate.${change.to}`, { name });
  return t(
    change.from === 'closed'
      ? 'conversation.line.reopened'
      : `conversation.line.byNobody.${change.to}`,
  );
}

function Line({ words, isAccented }: { words: string; isAccented?: boolean }): ReactElement {
  const styles = useStyles();
  const rule = <View style={[styles.rule, isAccented && styles.accented]} />;
  return (
    <View testID="thread-row" style={styles.line}>
      {rule}
      <Text variant="caption" tone={isAccented ? 'accent' : 'faint'} style={styles.words}>
        {words}
      </Text>
      {rule}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  accented: { backgroundColor: colors.accent, opacity: 0.5 },
  words: { maxWidth: '80%', textAlign: 'center' },
}));

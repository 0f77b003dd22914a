import { LOCALES, primaryLanguage } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Text as Span, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useStrings, type Translate } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import type { CaptionRow, MessageRow } from '../list/rows';
import { CaptionAction } from './CaptionAction';

const ICONS = { queued: 'clock', failed: 'alert', sent: 'check', seen: 'double-check' } as const;

export interface MessageProps {
  row: MessageRow;
  onToggleOriginals: () => void;
}

type Props = Omit<MessageProps, 'row'> & { row: CaptionRow };

/** The small line under a group: who, when, how far it got, and whether it is translated. */
export function Caption({ row, onToggleOriginals }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const { name, time, isEmailed, delivery, translation } = row;
  const canToggle = translation === 'shown' || translation === 'hidden';
  const facts = [
    name,
    time,
    translationNote(row, t),
    isEmailed && t('conversation.delivery.emailed'),
    delivery && t(`conversation.delivery.${delivery}`),
  ].filter((fact) => typeof fact === 'string');

  return (
    <View testID="thread-row" style={[styles.caption, delivery !== null && styles.right]}>
      <Text variant="caption" tone="secondary" style={styles.facts}>
        {facts.flatMap((fact, index) =>
          index === 0 ? fact : [' · ', <Span key={index}>{fact}</Span>],
        )}
      </Text>
      {delivery && <Icon name={ICONS[delivery]} size={14} color={colors.secondaryText} />}
      {canToggle && (
        <CaptionAction
          label={t(
            `conversation.translation.${translation === 'shown' ? 'showOriginal' : 'showTranslation'}`,
          )}
          tone="secondary"
          onPress={onToggleOriginals}
        />
      )}
    </View>
  );
}

function translationNote({ translation, language }: CaptionRow, t: Translate): string | null {
  if (translation === 'none') return null;
  if (translation === 'failed') return t('conversation.translation.failed');
  if (translation === 'hidden') return t('conversation.translation.original');
  const source = LOCALES.find((locale) => locale === primaryLanguage(language));
  return t(`conversation.translation.from.${source ?? 'another'}`);
}

const useStyles = makeStyles(({ space }) => ({
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingBottom: space.sm,
  },
  facts: { flexShrink: 1 },
  right: { justifyContent: 'flex-end' },
}));

import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFilterCounts } from '../../hooks/useFilterCounts';
import { useTeamClient } from '../../hooks/useTeamClient';
import { useStrings } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

interface Props {
  /** Unset for all sites. */
  siteId?: string;
  onPick: (siteId?: string) => void;
  /** The share of its row that a long name may take. */
  maxWidth?: `${number}%`;
  /** Draws an icon in place of the word, until a site is chosen. */
  isCramped?: boolean;
}

export function SitePicker({ siteId, onPick, maxWidth = '30%', isCramped }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const sites = useStore(useTeamClient().sites.store, ({ items }) => items);
  const name = sites.find(({ id }) => id === siteId)?.name;
  const choices = [{ id: undefined, name: t('inbox.site.all') }, ...sites];

  return (
    <>
      <Pressable
        role="button"
        aria-label={name ? t('inbox.site.chosen', { name }) : t('inbox.site.label')}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.opener, { maxWidth }, pressed && styles.pressed]}
      >
        {isCramped && !name ? (
          <Icon name="globe" size={20} color={colors.faintText} />
        ) : (
          <>
            <Text
              variant="small"
              weight="medium"
              tone={name ? 'accent' : 'faint'}
              numberOfLines={1}
              style={styles.openerText}
            >
              {name ?? t('inbox.site.label')}
            </Text>
            <Icon
              name="chevron-down"
              size={16}
              color={name ? colors.accentText : colors.faintText}
            />
          </>
        )}
      </Pressable>
      <Sheet visible={isOpen} title={t('inbox.site.label')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('inbox.site.label')}>
          {choices.map((choice) => (
            <SiteChoice
              key={choice.id ?? 'all'}
              siteId={choice.id}
              name={choice.name}
              isChosen={choice.id === siteId}
              onPress={() => {
                onPick(choice.id);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

interface ChoiceProps {
  siteId?: string;
  name: string;
  isChosen: boolean;
  onPress: () => void;
}

function SiteChoice({ siteId, name, isChosen, onPress }: ChoiceProps): ReactElement {
  const t = useStrings();
  const { unread } = useFilterCounts(siteId);
  return (
    <ChoiceRow label={name} isChosen={isChosen} onPress={onPress}>
      {unread > 0 && (
        <Text variant="caption" tone="accent">
          {t('inbox.site.unread', { count: unread })}
        </Text>
      )}
    </ChoiceRow>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  opener: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    outlineOffset: -2,
  },
  openerText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
}));

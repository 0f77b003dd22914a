import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { makeStyles, useTheme } from '../../theme';

interface Props {
  icon: IconName;
  text: string;
  actionLabel: string;
  onAction: () => void;
}

/** One sentence above the list, and the button that deals with it. */
export function NoticeStrip({ icon, text, actionLabel, onAction }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      <Icon name={icon} size={20} color={colors.accentText} />
      <Text variant="label" aria-live="polite" style={styles.sentence}>
        {text}
      </Text>
      <Button compact variant="outline" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.panel,
  },
  sentence: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStrings } from '../i18n';
import { makeStyles, useTheme } from '../theme';

export function Spinner(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.secondaryText}
      style={styles.spinner}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ spinner: { flexGrow: 1, padding: space.xl } }));

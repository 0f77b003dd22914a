import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';
import { makeStyles } from '../../theme';

/** The frame of each sign-in step: the wordmark, one sentence, and a narrow form. */
export function WordmarkPage({
  lead,
  children,
}: {
  lead?: string;
  children: ReactNode;
}): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollColumn>
        <View style={styles.form}>
          <View style={styles.intro}>
            <Text role="heading" variant="wordmark" style={styles.centred}>
              {t('common.appName')}
            </Text>
            <Text aria-live="polite" tone="secondary" weight="light" style={styles.centred}>
              {lead}
            </Text>
          </View>
          {children}
        </View>
      </ScrollColumn>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  page: { flex: 1 },
  form: { width: '100%', maxWidth: size.form, margin: 'auto', gap: space.lg, padding: space.sm },
  intro: { gap: space.sm, marginBottom: space.lg },
  centred: { textAlign: 'center' },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { FormScrollView } from './keyboard';

/** The reading column. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.column, { marginBottom: bottom }]}>{children}</View>
    </FormScrollView>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: size.column, gap: space.lg, padding: space.lg },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';

/** The reading column. It keeps the focused field, and the button under it, above the keyboard. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * size.control}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.column, { marginBottom: bottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: size.column, gap: space.lg, padding: space.lg },
}));

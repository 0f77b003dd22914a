import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';

/** The row at the top of a screen, clear of the status bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { marginTop: top }]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

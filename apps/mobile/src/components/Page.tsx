import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { ScrollColumn } from './ScrollColumn';
import { TitleBar } from './TitleBar';

type Props = ComponentProps<typeof TitleBar> & { banner?: ReactNode; children: ReactNode };

/** A plain screen: a title bar over a scrolling column. */
export function Page({ banner, children, ...titleBar }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <TitleBar {...titleBar} />
      {banner}
      <ScrollColumn>{children}</ScrollColumn>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
}));

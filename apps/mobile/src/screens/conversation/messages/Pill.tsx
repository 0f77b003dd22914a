import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../theme';

interface Props {
  look: 'incoming' | 'outgoing' | 'queued' | 'failed';
  children: ReactNode;
}

export function Pill({ look, children }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.pill, styles[look]]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, space }) => {
  const onRight = { alignSelf: 'flex-end', borderBottomRightRadius: 6 } as const;
  const outgoing = { ...onRight, backgroundColor: colors.ownMessage };
  return {
    // Every look has the border, so that a reply keeps its size as its status changes.
    pill: {
      maxWidth: '80%',
      paddingHorizontal: space.lg - 1,
      paddingVertical: space.sm,
      borderRadius: 20,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    incoming: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: 6,
      backgroundColor: colors.surface,
    },
    outgoing,
    queued: { ...outgoing, opacity: 0.72 },
    failed: { ...onRight, borderColor: colors.errorText },
  };
});

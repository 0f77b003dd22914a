import type { TextStyle } from 'react-native';
import { makeStyles } from '../../../theme';

/** A style for the text itself: one element fewer in each row lets a thread open sooner. */
export function usePillStyle(look: 'incoming' | 'outgoing' | 'queued' | 'failed'): TextStyle {
  return useStyles()[look];
}

const useStyles = makeStyles(({ colors, space }) => {
  // Every look has the border, so that a reply keeps its size as its status changes.
  const pill = {
    maxWidth: '80%',
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: 'transparent',
  } as const;
  const onLeft = { ...pill, alignSelf: 'flex-start', borderBottomLeftRadius: 6 } as const;
  const onRight = { ...pill, alignSelf: 'flex-end', borderBottomRightRadius: 6 } as const;
  const outgoing = { ...onRight, backgroundColor: colors.ownMessage };
  return {
    incoming: { ...onLeft, backgroundColor: colors.surface },
    outgoing,
    queued: { ...outgoing, opacity: 0.72 },
    failed: { ...onRight, borderColor: colors.errorText },
  };
});

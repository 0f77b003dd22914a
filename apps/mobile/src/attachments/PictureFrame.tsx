import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';

const WIDEST = 240;
const TALLEST = 280;
const NARROWEST = 96;

interface Props {
  picture: { width?: number; height?: number };
  hasFailed?: boolean;
  children: ReactNode;
}

/** Takes a picture's room before it loads, so that the list never shifts. Extremes are cropped. */
export function PictureFrame({ picture, hasFailed, children }: Props): ReactElement {
  const styles = useStyles();
  const { width = WIDEST, height = WIDEST * 0.75 } = picture;
  const scale = Math.min(WIDEST / width, TALLEST / height, 1);
  const fit = (side: number): number => Math.max(Math.round(side * scale), NARROWEST);
  return (
    <View
      style={[styles.frame, hasFailed && styles.failed, { width: fit(width), height: fit(height) }]}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  failed: { borderWidth: 1, borderColor: colors.errorText },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the screen down to the keyboard or, while that is closed, to the home bar. */
export function KeyboardFrame({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library reports the keyboard as an offset: negative while it is open.
  const { height: offset } = useReanimatedKeyboardAnimation();
  const clearance = useAnimatedStyle(() => ({ paddingBottom: Math.max(-offset.value, bottom) }));

  return <Animated.View style={[{ flex: 1 }, clearance]}>{children}</Animated.View>;
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A browser makes room for its own keyboard, which leaves only the home bar to clear. */
export function KeyboardFrame({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ flex: 1, paddingBottom: bottom }}>{children}</View>;
}

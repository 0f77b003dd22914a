import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size } from '../theme/metrics';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused field, and the button under it, above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={2 * size.control} {...props} />;
}

import type { NavigationState } from '@react-navigation/native';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { enableScreens } from 'react-native-screens';

/**
 * On the web a covered screen stays attached, because detaching means `display: none`: a list
 * then measures its rows as empty, draws all of them and loses its place.
 */
export const DETACH_COVERED_SCREENS = Platform.OS !== 'web';

// Tabs follow this switch. Their `detachInactiveScreens` would also drop the screen's layout.
if (!DETACH_COVERED_SCREENS) enableScreens(false);

// The browser stops styling and painting the screen, and keeps its layout and scroll position.
const hidden = Platform.select<object>({ web: { contentVisibility: 'hidden' } });

/** Takes a covered screen that stays attached out of the keyboard's tab order. */
export function hideIfCovered(
  { routes, index }: Pick<NavigationState, 'routes' | 'index'>,
  routeKey: string,
): StyleProp<ViewStyle> {
  return routes[index]?.key !== routeKey && hidden;
}

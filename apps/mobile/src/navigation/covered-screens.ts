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

// Hiding restyles every element of the screen, so it waits until the one above has been drawn.
const hidden = Platform.select({
  web: { visibility: 'hidden', transitionProperty: 'visibility', transitionDelay: '200ms' },
});

/** Takes a covered screen that stays attached out of the keyboard's tab order. */
export function hideIfCovered(
  { routes, index }: Pick<NavigationState, 'routes' | 'index'>,
  routeKey: string,
): StyleProp<ViewStyle> {
  return routes[index]?.key !== routeKey && hidden;
}

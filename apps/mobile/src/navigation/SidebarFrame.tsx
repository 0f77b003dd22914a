import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useCancelKey } from '../hooks/useCancelKey';
import { useIsWide } from '../hooks/useIsWide';
import { SidebarContext } from '../hooks/useSidebar';
import { useStrings } from '../i18n';
import { useTheme } from '../theme';
import { navigationRef } from './routes';
import { Sidebar } from './Sidebar';

/**
 * The sidebar slides over a narrow window, and docks in a wide one. It is no navigator, which
 * would be drawn again whenever a conversation opens.
 */
export function SidebarFrame({ children }: PropsWithChildren): ReactElement {
  const t = useStrings();
  const { colors, size } = useTheme();
  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().width >= size.wide + size.sidebar;
  const [dockChoice, setDockChoice] = useState<boolean | null>(null);
  const [isSlidOut, setSlidOut] = useState(false);
  const isOpen = isWide ? (dockChoice ?? hasRoom) : isSlidOut;
  const control = useMemo(
    () => ({ isOpen, toggle: () => (isWide ? setDockChoice : setSlidOut)(!isOpen) }),
    [isOpen, isWide],
  );

  const slideAway = useCallback(() => setSlidOut(false), []);
  useCancelKey(isOpen && !isWide ? slideAway : null);
  useEffect(() => navigationRef.addListener('state', slideAway), [slideAway]);

  return (
    <Drawer
      open={isOpen && !isWide}
      onOpen={() => setSlidOut(true)}
      onClose={slideAway}
      // A swipe from the edge means Back.
      swipeEnabled={false}
      drawerType={isWide ? 'permanent' : 'front'}
      drawerStyle={{
        width: size.sidebar,
        display: isWide && !isOpen ? 'none' : 'flex',
        borderRightWidth: isWide ? 1 : 0,
        borderRightColor: colors.border,
        backgroundColor: colors.canvas,
      }}
      overlayStyle={{ backgroundColor: colors.scrim }}
      overlayAccessibilityLabel={t('common.close')}
      renderDrawerContent={() => <Sidebar isShown={isOpen} />}
    >
      <SidebarContext value={control}>{children}</SidebarContext>
    </Drawer>
  );
}

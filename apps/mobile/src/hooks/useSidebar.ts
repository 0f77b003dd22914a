import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { size } from '../theme/metrics';

/** Null until the user chooses. */
const useChoice = create<{ isOpen: boolean | null }>(() => ({ isOpen: null }));

const setOpen = (isOpen: boolean): void => useChoice.setState({ isOpen });

/** The sidebar starts open where it leaves room for a list and its detail. */
export function useSidebar(): { isOpen: boolean; setOpen: (isOpen: boolean) => void } {
  const isRoomy = useWindowDimensions().width >= size.wide + size.sidebar;
  return { isOpen: useChoice((choice) => choice.isOpen) ?? isRoomy, setOpen };
}

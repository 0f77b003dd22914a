import { createContext, use } from 'react';

export interface SidebarControl {
  isOpen: boolean;
  toggle: () => void;
}

export const SidebarContext = createContext<SidebarControl | null>(null);

/** Null on a screen that has no sidebar beside it. */
export function useSidebar(): SidebarControl | null {
  return use(SidebarContext);
}

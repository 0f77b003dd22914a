import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { RefObject } from 'react';

export type RowListRef = RefObject<FlashListRef<string> | null>;

export interface RowFocus {
  /** The one row that Tab stops at. Unset where the platform moves focus itself. */
  tabStop?: string;
  onRowFocus?: (conversationId: string) => void;
  onCommitLayoutEffect?: () => void;
  onViewableItemsChanged?: (info: { viewableItems: ViewToken<string>[] }) => void;
}

export const rowElementId = (conversationId: string): string => `row-${conversationId}`;

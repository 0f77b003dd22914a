import type { Site } from '@live-chat/protocol';
import { create } from 'zustand';

/** `color` is whatever was typed, which may not be a colour yet. */
type BubbleSettings = Pick<Site, 'bubbleStyle' | 'color' | 'welcomeMessage'>;

/** By site. They outlive the screen, so that going back loses nothing that was typed. */
const useEdits = create<Partial<Record<string, Partial<BubbleSettings>>>>(() => ({}));

interface BubbleDraft extends BubbleSettings {
  edit: (changes: Partial<BubbleSettings>) => void;
  /** Forgets the edits, unless there have been more since this draft. */
  settle: () => void;
}

export function useBubbleDraft({ id, bubbleStyle, color, welcomeMessage }: Site): BubbleDraft {
  const edits = useEdits((bySite) => bySite[id]);
  return {
    bubbleStyle,
    color,
    welcomeMessage,
    ...edits,
    edit: (changes) => useEdits.setState((bySite) => ({ [id]: { ...bySite[id], ...changes } })),
    settle() {
      if (useEdits.getState()[id] === edits) useEdits.setState({ [id]: undefined });
    },
  };
}

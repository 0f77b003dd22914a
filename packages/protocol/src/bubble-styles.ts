export const BUBBLE_STYLES = ['neo', 'soft', 'minimal', 'night'] as const;
export type BubbleStyle = (typeof BUBBLE_STYLES)[number];

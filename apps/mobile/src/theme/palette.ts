const brand = {
  accent: '#EFA04E',
  /** The "needs human" fill. */
  urgent: '#E07042',
  presence: '#8E9A7C',
  /** Text on `accent` and `urgent`. */
  onAccent: '#0A0A0A',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

const dark = {
  ...brand,
  canvas: '#242424',
  panel: '#2A2A2A',
  surface: '#303030',
  selected: '#383838',
  border: '#333333',
  /** The edge of a control, which must stand out more than a divider. */
  outline: '#7A7A7A',
  text: '#E5E5E5',
  secondaryText: '#B8B8B8',
  faintText: '#9E9E9E',
  ownMessage: '#FFFFFF',
  ownMessageText: '#000000',
  accentText: '#EFA04E',
  errorText: '#F08A5F',
  agentText: '#A5B192',
};

export type Palette = typeof dark;

const light: Palette = {
  ...brand,
  canvas: '#FFFFFF',
  panel: '#F5F5F5',
  surface: '#F0F0F0',
  selected: '#EDEDED',
  border: '#E5E5E5',
  outline: '#8A8A8A',
  text: '#0A0A0A',
  secondaryText: '#666666',
  faintText: '#6B6B6B',
  ownMessage: '#000000',
  ownMessageText: '#FFFFFF',
  accentText: '#96560C',
  errorText: '#B0461A',
  agentText: '#5C6849',
};

export const palettes = { dark, light };

/** Offered for the bubble, beside the owner's own colour. */
export const BUBBLE_SWATCHES = [
  { name: 'orange', color: brand.accent },
  { name: 'red', color: '#D9453B' },
  { name: 'purple', color: '#7C4DDB' },
  { name: 'blue', color: '#2563EB' },
  { name: 'green', color: '#1F8A5B' },
  { name: 'black', color: '#16161A' },
] as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { xs: 4, sm: 8, md: 12, lg: 24 } as const;

export const size = {
  touch: 44,
  control: 48,
  header: 56,
  sidebar: 280,
  listPane: 380,
  form: 400,
  column: 700,
  /** From this window width, a list and its detail sit side by side. */
  wide: 768,
} as const;

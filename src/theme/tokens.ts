export const spacing = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { small: 8, field: 14, card: 20, tabBar: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  chip: 36,
  field: 50,
  button: 54,
  row: 52,
  tabBar: 66,
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
  dialogMaxWidth: 380,
  sheetMaxWidth: 560,
  contentMaxWidth: 820,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

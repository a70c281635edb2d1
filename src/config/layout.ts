export const spacing = { gutter: 16, gap: 12, smallGap: 8, cardPadding: 14 };

export const radii = { card: 20, button: 16, field: 14, sheet: 24, round: 999 };

/** Minimums, so that large text fits. */
export const sizes = {
  button: 52,
  field: 48,
  chip: 36,
  tile: 44,
  header: 52,
  tabBar: 54,
  touchTarget: 44,
};

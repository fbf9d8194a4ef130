export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tag: 8, monogram: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, chip: 36, monogram: 44, ring: 48, sheetMaxWidth: 560 } as const;

export const iconSizes = { xs: 13, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const borderWidths = { regular: 1, strong: 2 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const motionDurationsMs = { enter: 240, exit: 180 } as const;

export type SpacingName = keyof typeof spacing;
export type IconSize = keyof typeof iconSizes;

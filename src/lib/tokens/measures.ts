/** Gaps and paddings, in dp. */
export const GAP = { tiny: 4, small: 8, medium: 12, large: 16, wide: 24, huge: 32 } as const

/** Corner radii, in dp. */
export const CORNER = { control: 8, card: 10, sheet: 14, round: 999 } as const

/** The least width and height of anything that can be tapped, in dp. */
export const TARGET = 48

export { LETTERING } from "./lettering"
export { CORNER, GAP, TARGET } from "./measures"
export { PALETTES, tinted, type Palette, type Tone } from "./palette"

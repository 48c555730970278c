import { createContext, useContext } from "react"
import { PALETTES, type Palette } from "../lib/tokens"

/** Hands down the colours of the system's scheme, so that only the root has to listen for it. */
export const PaletteContext = createContext(PALETTES.light)

/** Returns the present colours. */
export function usePalette(): Palette {
    return useContext(PaletteContext)
}

/** Builds a component's styles once for each scheme, and returns the hook that picks between them. */
export function paletteStyles<T>(build: (palette: Palette) => T): () => T {
    const built = { light: build(PALETTES.light), dark: build(PALETTES.dark) }
    return function useStyles() {
        return built[usePalette().scheme]
    }
}

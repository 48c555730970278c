import { useEffect } from "react"

/** Hands over a file that is dropped anywhere on the page. */
export function useDroppedFile(onFile: (file: File) => void): void {
    useEffect(() => {
        const listening = new AbortController()
        const drop = (event: DragEvent): void => {
            event.preventDefault()
            const file = event.dataTransfer?.files[0]
            if (file) onFile(file)
        }
        window.addEventListener("dragover", (event) => event.preventDefault(), { signal: listening.signal })
        window.addEventListener("drop", drop, { signal: listening.signal })
        return () => listening.abort()
    }, [onFile])
}

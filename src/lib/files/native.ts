import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import type { FileFacts, Files } from "./types"

function factsOf(file: File): FileFacts {
    return { name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified ?? Date.now() }
}

function ensured(folder: Directory): Directory {
    folder.create({ idempotent: true, intermediates: true })
    return folder
}

function emptied(folder: Directory): Directory {
    if (folder.exists) folder.delete()
    return ensured(folder)
}

/** Keeps exports in the app's private storage. */
export function createNativeFiles(): Files {
    const exportsFolder = (): Directory => ensured(new Directory(Paths.document, "exports"))
    const sharedFolder = (): Directory => emptied(new Directory(Paths.cache, "shared"))
    return {
        list: async () =>
            exportsFolder()
                .list()
                .filter((entry) => entry instanceof File)
                .map(factsOf),
        async write(name, text) {
            // The file reaches the exports only once it is whole. The next write clears away a draft that was interrupted.
            const draft = new File(emptied(new Directory(Paths.document, "drafts")), name)
            draft.write(text)
            await draft.move(exportsFolder())
            return factsOf(new File(exportsFolder(), name))
        },
        read: async (name) => new File(exportsFolder(), name).text(),
        async remove(name) {
            const file = new File(exportsFolder(), name)
            if (file.exists) file.delete()
            // A copy that was made for sharing must not outlive its export.
            sharedFolder()
        },
        async share(name, sharedName, mimeType) {
            const copy = new File(sharedFolder(), sharedName)
            await new File(exportsFolder(), name).copy(copy)
            await shareAsync(copy.uri, { mimeType })
        },
    }
}

import type { Files } from "../files/types"
import { hierarchyJson, hierarchyXml, type Capture } from "../hierarchy"
import { readValue, writeValue, type KeyValueStorage } from "../storage"
import { createStore, type Store } from "../store"
import { describeExport, nameFault, sharedNameOf, type ExportFile, type ExportFormat } from "./record"

export { formatSize, type ExportFile, type ExportFormat } from "./record"

/** The saved exports, newest first. */
export interface ExportList {
    status: "loading" | "ready" | "failed"
    items: readonly ExportFile[]
}

/** The exports and what can be done with them. A call that fails rejects, and loses nothing. */
export interface ExportsStore extends Store<ExportList> {
    load(): Promise<void>
    create(capture: Capture, format: ExportFormat): Promise<ExportFile>
    /** Resolves to what is wrong with the name, or to null once it is saved. */
    rename(file: ExportFile, name: string): Promise<string | null>
    remove(file: ExportFile): Promise<void>
    read(file: ExportFile): Promise<string>
    share(file: ExportFile): Promise<void>
}

const FORMATS = { xml: { write: hierarchyXml, mimeType: "text/xml" }, json: { write: hierarchyJson, mimeType: "application/json" } }

function keyOf(id: string): string {
    return `exports.${id}`
}

/** Makes the exports store. The folder says which exports there are and the index only describes them, so a record never shows without its file. */
export function createExports(files: Files, storage: KeyValueStorage): ExportsStore {
    const store = createStore<ExportList>({ status: "loading", items: [] })
    const without = ({ id }: ExportFile): ExportFile[] => store.get().items.filter((item) => item.id !== id)

    // Changes run one after another, so that two of them cannot claim one name.
    let queue: Promise<unknown> = Promise.resolve()
    const inTurn = <T>(change: () => Promise<T>): Promise<T> => {
        const result = queue.then(change)
        queue = result.catch(() => undefined)
        return result
    }

    const readAll = async (): Promise<ExportFile[]> => {
        const found = (await files.list()).sort((a, b) => a.modifiedAt - b.modifiedAt)
        const records = await Promise.all(found.map(({ name }) => readValue(storage, keyOf(name))))
        const items: ExportFile[] = []
        found.forEach((file, at) => items.push(describeExport(file, records[at], items)))
        return items.reverse()
    }

    return {
        get: store.get,
        subscribe: store.subscribe,
        load: () =>
            inTurn(readAll).then(
                (items) => store.update({ status: "ready", items }),
                () => store.update({ status: "failed" })
            ),
        create: (capture, format) =>
            inTurn(async () => {
                const file = await files.write(`${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}.${format}`, FORMATS[format].write(capture))
                const created = describeExport(file, { captureId: capture.id, packageName: capture.packageName }, store.get().items)
                await writeValue(storage, keyOf(created.id), created).catch(async (error: unknown) => {
                    await files.remove(file.name)
                    throw error
                })
                store.update({ items: [created, ...store.get().items] })
                return created
            }),
        rename: (file, typed) =>
            inTurn(async () => {
                const renamed = { ...file, name: typed.trim() }
                const fault = nameFault(renamed.name, without(file))
                if (fault) return fault
                await writeValue(storage, keyOf(file.id), renamed)
                store.update({ items: store.get().items.map((item) => (item.id === file.id ? renamed : item)) })
                return null
            }),
        remove: (file) =>
            inTurn(async () => {
                await storage.removeItem(keyOf(file.id))
                await files.remove(file.path).catch(async (error: unknown) => {
                    await writeValue(storage, keyOf(file.id), file)
                    throw error
                })
                store.update({ items: without(file) })
            }),
        read: (file) => files.read(file.path),
        share: (file) => files.share(file.path, sharedNameOf(file), FORMATS[file.format].mimeType),
    }
}

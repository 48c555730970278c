import { lightFormat } from "date-fns/lightFormat"
import * as v from "valibot"
import type { FileFacts } from "../files/types"
import { STORED_MOMENT } from "../storage"

/** The forms in which a capture is exported. */
export type ExportFormat = "xml" | "json"

/** A saved export. */
export interface ExportFile {
    id: string
    name: string
    format: ExportFormat
    /** The file's name in the exports folder. */
    path: string
    sizeBytes: number
    captureId: string | null
    packageName: string
    createdAt: string
}

const LONGEST_NAME = 80
const VISIBLE = /[^\s\0-\x1f\u200b-\u200f\u202a-\u202e\u2060-\u206f]/
// A file name holds 255 bytes, and a character takes up to four.
const LONGEST_SHARED_STEM = 60

function cut(text: string, characters: number): string {
    return [...text].slice(0, characters).join("")
}

function isTaken(name: string, others: readonly ExportFile[]): boolean {
    return others.some((other) => other.name.toLowerCase() === name.toLowerCase())
}

/** Says what is wrong with a name, or returns null if it can be used beside the others. */
export function nameFault(name: string, others: readonly ExportFile[]): string | null {
    if (!VISIBLE.test(name) || cut(name, LONGEST_NAME) !== name) return `A name has 1 to ${LONGEST_NAME} characters.`
    return isTaken(name, others) ? "Another export has this name." : null
}

function freshName(packageName: string, createdAt: string, format: ExportFormat, others: readonly ExportFile[]): string {
    const stem = `${cut(packageName, 45) || "Export"} ${lightFormat(createdAt, "yyyy-MM-dd HH.mm")}`
    let name = `${stem}.${format}`
    for (let copy = 2; isTaken(name, others); copy++) name = `${stem} (${copy}).${format}`
    return name
}

/** Describes a file from what the index holds on it. Each missing or damaged field is made up anew, so that no file is lost with its record. */
export function describeExport(file: FileFacts, stored: unknown, others: readonly ExportFile[]): ExportFile {
    const fields = v.object({
        name: v.fallback(v.string(), ""),
        captureId: v.fallback(v.nullable(v.string()), null),
        packageName: v.fallback(v.string(), ""),
        createdAt: v.fallback(STORED_MOMENT, new Date(file.modifiedAt).toISOString()),
    })
    const { name, captureId, packageName, createdAt } = v.parse(fields, v.is(v.object({}), stored) ? stored : {})
    const format = file.name.endsWith(".json") ? "json" : "xml"
    return {
        id: file.name,
        name: nameFault(name, others) ? freshName(packageName, createdAt, format, others) : name,
        format,
        path: file.name,
        sizeBytes: file.sizeBytes,
        captureId,
        packageName,
        createdAt,
    }
}

/** Turns an export's name into a file name that no system reads as a path. */
export function sharedNameOf({ name, format }: ExportFile): string {
    const stem = name.toLowerCase().endsWith(`.${format}`) ? name.slice(0, -format.length - 1) : name
    const safe = cut(stem, LONGEST_SHARED_STEM).replace(/[\0-\x1f\x7f"#%*/:<>?[\\\]^`{|}]|^[. ]/g, "_")
    return `${safe || "export"}.${format}`
}

/** Writes a file's size for people. */
export function formatSize(bytes: number): string {
    if (bytes < 1024) return `${bytes} B`
    return bytes < 1024 * 1024 ? `${Math.round(bytes / 1024)} KB` : `${(bytes / 1024 / 1024).toFixed(1)} MB`
}

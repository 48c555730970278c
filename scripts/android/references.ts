import { readdirSync, readFileSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { DOMParser, type Element } from "@xmldom/xmldom"

/** Returns the files under a folder whose names end in one of the given ways. */
export function filesUnder(folder: string, ...endings: string[]): string[] {
    return readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && endings.some((ending) => entry.name.endsWith(ending)))
        .map((entry) => join(entry.parentPath, entry.name))
}

/** Returns the elements of an XML file that have the given tag, or all of them for `*`. It throws if the file is not well-formed. */
export function elementsOf(path: string, tag: string): Element[] {
    const onError = (_level: string, message: string): never => {
        throw new Error(`${path}: ${message}`)
    }
    return [...new DOMParser({ onError }).parseFromString(readFileSync(path, "utf8"), "text/xml").getElementsByTagName(tag)]
}

/** Returns the resources that a source set defines, such as `string/app_name`. */
export function definedResources(sourceSet: string): string[] {
    return filesUnder(join(sourceSet, "res"), "").flatMap((path) => {
        const [kind] = basename(dirname(path)).split("-")
        if (kind !== "values") return [`${kind}/${basename(path).split(".")[0]}`]
        return elementsOf(path, "*")
            .filter((element) => element.parentNode?.nodeName === "resources")
            .map((element) => `${element.tagName}/${element.getAttribute("name")}`)
    })
}

/** Returns the resources that an XML or Kotlin file names, leaving out Android's own. */
export function namedResources(path: string): string[] {
    if (path.endsWith(".kt")) return [...readFileSync(path, "utf8").matchAll(/(?<![\w.])R\.(\w+)\.(\w+)/g)].map(([, kind, name]) => `${kind}/${name}`)
    const values = elementsOf(path, "*").flatMap((element) => [...element.attributes].map((attribute) => attribute.value))
    return values.filter((value) => /^@\w+\//.test(value)).map((value) => value.slice(1))
}

/** Returns the public classes that a source set's Kotlin declares, by their full names. */
export function definedClasses(sourceSet: string): string[] {
    return filesUnder(join(sourceSet, "java"), ".kt").flatMap((path) => {
        const source = readFileSync(path, "utf8")
        const packageName = /^package (\S+)/m.exec(source)?.[1]
        return [...source.matchAll(/^class (\w+)/gm)].map(([, name]) => `${packageName}.${name}`)
    })
}

/** Returns the classes that a manifest names, by their full names. */
export function namedClasses(manifest: string, packageName: string): string[] {
    return ["application", "activity", "service", "receiver", "provider"]
        .flatMap((tag) => elementsOf(manifest, tag))
        .flatMap((element) => element.getAttribute("android:name") || [])
        .map((name) => (name.startsWith(".") ? packageName + name : name))
}

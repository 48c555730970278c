import { DOMParser, type Element } from "@xmldom/xmldom"
import { checkShape, checkSize } from "./limits"

const END_TAG = "</hierarchy>"

function whyNotADump(text: string): string {
    if (text.trim() === "") return "The file is empty."
    if (text.includes("<\0h\0i\0e\0r\0")) return "The file is UTF-16 without a byte order mark. Save it as UTF-8."
    if (/^\s*<\?xml[^<]*(<[a-z]*)?$/.test(text)) return "The dump is cut short: it ends before <hierarchy>."
    return "This is not a UIAutomator dump or an Appium page source: it has no <hierarchy> element."
}

/** Returns the `<hierarchy>` element's text, without whatever a shell printed around it. Line numbers stay those of the file. */
function cutOut(text: string): string {
    const start = text.search(/<hierarchy[\s/>]/)
    if (start < 0) throw new Error(whyNotADump(text))
    const rest = text.slice(start)
    if (/<hierarchy[\s/>]/.test(rest.slice(1))) throw new Error("The file holds more than one <hierarchy>. Open one dump at a time.")
    if (/^<hierarchy[^>]*=\\"/.test(rest)) throw new Error("The dump is still inside a JSON string. Save the page source itself.")

    const end = rest.lastIndexOf(END_TAG)
    const element = end >= 0 ? rest.slice(0, end + END_TAG.length) : /^<hierarchy[^>]*\/>/.exec(rest)?.[0]
    if (!element) throw new Error("The dump is cut short: it ends before </hierarchy>.")
    return text.slice(0, start).replace(/[^\n]+/g, "") + element
}

/** The parser quotes the value that it stumbled on, which may be a password. */
function withoutValues(message: string): string {
    return message.startsWith("attribute ") ? "an attribute is malformed" : message.split("\n")[0].slice(0, 160)
}

/** Parses a dump's text to its `<hierarchy>` element, or throws with the cause. */
export function parseHierarchy(text: string): Element {
    checkSize(text.length)
    const xml = cutOut(text)
    checkShape(xml)

    let fault = ""
    const parser = new DOMParser({
        // The default follows XML 1.1, and would turn U+0085 and U+2028 in a value into spaces.
        normalizeLineEndings: (source) => source.replace(/\r\n?/g, "\n"),
        onError(_level, message, context) {
            // An app may really show U+FFFD. Every other warning is a guess at broken markup.
            if (message.includes("replacement character")) return
            fault ||= `The dump is not well-formed XML near line ${context.locator.lineNumber}: ${withoutValues(message)}`
            throw new Error(fault)
        },
    })
    try {
        return parser.parseFromString(xml, "text/xml").documentElement as Element
    } catch (cause) {
        throw fault ? new Error(fault, { cause }) : cause
    }
}

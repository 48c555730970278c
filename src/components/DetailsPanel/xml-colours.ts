/** A run of XML in one colour. */
export interface XmlRun {
    text: string
    colour: "codeTag" | "codeAttribute" | "codeString" | "codeNumber"
}

const LONGEST_VALUE = 1000

/** Splits an element's XML into runs to colour. A very long value is shown only in part. */
export function colourXml(xml: string): XmlRun[] {
    // Quotes inside values are escaped, so every other part between quotes is a value.
    const parts = xml.slice("<node".length, -" />".length).split('"').slice(0, -1)
    const attributes = parts.map((part, at): XmlRun => {
        if (at % 2 === 0) return { text: part, colour: "codeAttribute" }
        return { text: `"${part.length > LONGEST_VALUE ? `${part.slice(0, LONGEST_VALUE)}…` : part}"`, colour: / (index|bounds)=$/.test(parts[at - 1]) ? "codeNumber" : "codeString" }
    })
    return [{ text: "<node", colour: "codeTag" }, ...attributes, { text: " />", colour: "codeTag" }]
}

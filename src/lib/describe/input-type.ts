interface InputClass {
    name: string
    variations: Record<number, string>
    flags: Record<number, string>
}

// The values of android.text.InputType, under the names that android:inputType gives them.
const CLASSES: Record<number, InputClass | undefined> = {
    1: {
        name: "text",
        variations: {
            0x10: "textUri",
            0x20: "textEmailAddress",
            0x30: "textEmailSubject",
            0x40: "textShortMessage",
            0x50: "textLongMessage",
            0x60: "textPersonName",
            0x70: "textPostalAddress",
            0x80: "textPassword",
            0x90: "textVisiblePassword",
            0xa0: "textWebEditText",
            0xb0: "textFilter",
            0xc0: "textPhonetic",
            0xd0: "textWebEmailAddress",
            0xe0: "textWebPassword",
        },
        flags: {
            0x1000: "textCapCharacters",
            0x2000: "textCapWords",
            0x4000: "textCapSentences",
            0x8000: "textAutoCorrect",
            0x10000: "textAutoComplete",
            0x20000: "textMultiLine",
            0x40000: "textImeMultiLine",
            0x80000: "textNoSuggestions",
            0x100000: "textEnableTextConversionSuggestions",
        },
    },
    2: { name: "number", variations: { 0x10: "numberPassword" }, flags: { 0x1000: "numberSigned", 0x2000: "numberDecimal" } },
    3: { name: "phone", variations: {}, flags: {} },
    4: { name: "datetime", variations: { 0x10: "date", 0x20: "time" }, flags: {} },
}

/** Names an input type as a layout file would. Bits without a name are written as a number, and no input type at all gives null. */
export function describeInputType(inputType: number): string | null {
    if (inputType === 0) return null
    const inputClass = CLASSES[inputType & 0xf]
    if (!inputClass) return `0x${(inputType >>> 0).toString(16)}`

    const variation: string | undefined = inputClass.variations[inputType & 0xff0]
    const flags = Object.entries(inputClass.flags).filter(([bit]) => inputType & Number(bit))
    const unnamed = flags.reduce((rest, [bit]) => rest & ~Number(bit), inputType & ~(variation ? 0xfff : 0xf))
    return [variation ?? inputClass.name, ...flags.map(([, name]) => name), ...(unnamed ? [`0x${(unnamed >>> 0).toString(16)}`] : [])].join("|")
}

import { createSettings } from ".."
import { failing, memoryStorage, stored } from "../../../../test/memory"

// What version 1 writes. Every later release has to open it whole.
const VERSION_1 = {
    "settings.overlayColor": '{"version":1,"value":"#ec4899"}',
    "settings.launcherSizeDp": '{"version":1,"value":72}',
    "settings.xpathStyle": '{"version":1,"value":"attributes"}',
    "settings.xpathDialect": '{"version":1,"value":"node"}',
    "settings.includeInvisible": '{"version":1,"value":true}',
    "settings.showAllBounds": '{"version":1,"value":true}',
    "settings.consented": '{"version":1,"value":true}',
    "settings.launchCount": '{"version":1,"value":7}',
    "settings.lastRatingPromptAt": '{"version":1,"value":"2027-01-06T10:00:00.000Z"}',
    "settings.ratingState": '{"version":1,"value":"dismissed"}',
}
const VALUES = Object.fromEntries(Object.entries(VERSION_1).map(([key, text]) => [key.split(".")[1], JSON.parse(text).value]))
const DEFAULTS = createSettings(memoryStorage()).get()

async function loaded(storage) {
    const settings = createSettings(storage)
    await settings.load()
    return settings.get()
}

test("version 1 is written and read as it was released", async () => {
    const storage = memoryStorage()
    expect(await createSettings(storage).change(VALUES)).toBe(true)
    expect(Object.fromEntries(storage.items)).toEqual(VERSION_1)
    expect(await loaded(storage)).toEqual(VALUES)
})

test.each(Object.keys(VALUES))("damage to %s costs that value alone", async (name) => {
    for (const damage of ['{"version":1,"val', "null", "", stored({}), stored(-1), stored("blue"), stored(41.5), stored("2027-01-06T06:00:00+01")]) {
        expect(await loaded(memoryStorage({ ...VERSION_1, [`settings.${name}`]: damage }))).toEqual({ ...VALUES, [name]: DEFAULTS[name] })
    }
})

test("a launcher size outside 40 to 72 falls back", async () => {
    const sizes = await Promise.all([39, 40, 72, 73].map(async (size) => (await loaded(memoryStorage({ "settings.launcherSizeDp": stored(size) }))).launcherSizeDp))
    expect(sizes).toEqual([56, 40, 72, 56])
})

test("storage that cannot be read gives the defaults", async () => {
    expect(await loaded({ getItem: failing })).toEqual(DEFAULTS)
})

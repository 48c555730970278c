import type { ReactNode } from "react"
import { AppText } from "../../components/ui/app-text"
import { Group } from "../../components/ui/group"
import { LinkItem } from "../../components/ui/item"
import type { Rig } from "../rig"
import { SAMPLES } from "../samples"
import { DumpControls } from "./DumpControls"
import { PhoneControls } from "./PhoneControls"

/** Everything beside the phone. */
export function Controls({ rig }: { rig: Rig }): ReactNode {
    return (
        <>
            <AppText kind="pageTitle" role="heading">
                Nodepick preview
            </AppText>
            <Group title="Inspect a sample">
                {SAMPLES.map(({ title, detail, screen }) => (
                    <LinkItem key={title} title={title} detail={detail} onPress={() => rig.inspect(screen)} />
                ))}
            </Group>
            <DumpControls onInspect={rig.inspect} />
            <PhoneControls rig={rig} />
        </>
    )
}

import type { ReactNode } from "react"
import { AppText } from "../../components/ui/app-text"
import { Button } from "../../components/ui/button"
import { ButtonBar } from "../../components/ui/button-bar"
import { Dialog } from "../../components/ui/dialog"
import { useRate } from "../../hooks/useRate"
import type { ScreenProps } from "../../navigation/routes"

/** Asks for a rating in the store. */
export function Rating({ navigation }: ScreenProps<"Rating">): ReactNode {
    const rate = useRate()
    const accept = (): void => {
        navigation.goBack()
        void rate()
    }
    return (
        <Dialog title="Is Nodepick useful?">
            <AppText colour="faded">A rating helps other testers find it.</AppText>
            <ButtonBar>
                <Button title="Not now" onPress={navigation.goBack} />
                <Button title="Rate" look="filled" onPress={accept} />
            </ButtonBar>
        </Dialog>
    )
}

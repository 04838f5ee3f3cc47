import { useNavigation } from "@react-navigation/native"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Timer from "lucide-react-native/icons/timer"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ApproachField } from "@/components/ApproachField"
import { Header } from "@/components/Header"
import { Hint } from "@/components/Hint"
import { Portrait } from "@/components/Portrait"
import { Screen } from "@/components/Screen"
import type { Approach, Client, Entitlement, FocusSkill, SessionMode } from "@/services/api/types"
import { useIsTextLarge } from "@/theme"

import { CostSummary } from "./CostSummary"
import { FocusSkillPicker } from "./FocusSkillPicker"
import { LengthStepper } from "./LengthStepper"
import { ModePicker } from "./ModePicker"
import { PermissionSheet } from "./PermissionSheet"
import { getAffordableMinutes } from "./sessionCost"
import { StartFooter } from "./StartFooter"
import { useModePermissions } from "./useModePermissions"

interface SetupFormProps {
  client: Client
  entitlement: Entitlement
  initialValues: { approach: Approach; mode: SessionMode; focusSkill?: FocusSkill }
}

export function SetupForm({ client, entitlement, initialValues }: SetupFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTextLarge = useIsTextLarge()
  const [approach, setApproach] = useState(initialValues.approach)
  const [mode, setMode] = useState(initialValues.mode)
  const [focusSkill, setFocusSkill] = useState(initialValues.focusSkill)
  const [chosenMinutes, setChosenMinutes] = useState<number>()
  const { denied, requestPermissions, dismissPrompt } = useModePermissions(mode)

  const capMinutes = entitlement.capMinutes[mode]
  const plannedMinutes = Math.min(chosenMinutes ?? capMinutes, capMinutes)
  const affordableMinutes = getAffordableMinutes(entitlement, mode)

  function selectMode(nextMode: SessionMode) {
    setMode(nextMode)
    void requestPermissions(nextMode)
  }

  async function startSession() {
    if (!(await requestPermissions(mode))) return
    const clientId = client.id
    navigation.navigate("LiveSession", { clientId, approach, mode, focusSkill, plannedMinutes })
  }

  const costSummary = <CostSummary entitlement={entitlement} mode={mode} />

  return (
    <Screen
      header={
        <Header
          title={t("sessionSetup.title", { name: client.name })}
          right={<Portrait url={client.portraitUrl} size={40} shape="circle" />}
        />
      }
      footer={
        <>
          {!isTextLarge && costSummary}
          <StartFooter
            client={client}
            entitlement={entitlement}
            mode={mode}
            onStart={startSession}
          />
        </>
      }
    >
      <ApproachField label={t("sessionSetup.approach")} value={approach} onChange={setApproach} />
      <ModePicker
        clientName={client.name}
        creditsPerMinute={entitlement.creditsPerMinute}
        value={mode}
        onChange={selectMode}
      />
      <FocusSkillPicker clientName={client.name} value={focusSkill} onChange={setFocusSkill} />
      <LengthStepper minutes={plannedMinutes} maxMinutes={capMinutes} onChange={setChosenMinutes} />
      {isTextLarge && costSummary}
      {affordableMinutes > 0 && affordableMinutes < plannedMinutes && (
        <Hint
          icon={Timer}
          color="warning"
          message={t("sessionSetup.endsEarly", { count: affordableMinutes })}
        />
      )}
      <Hint icon={ShieldCheck} message={t("sessionSetup.framing", { name: client.name })} />
      {denied && (
        <PermissionSheet
          denied={denied}
          clientName={client.name}
          onSelectMode={selectMode}
          onClose={dismissPrompt}
        />
      )}
    </Screen>
  )
}

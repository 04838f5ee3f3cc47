import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio"
import { useCameraPermissions } from "expo-camera"
import { useEffect, useState } from "react"
import { AppState } from "react-native"

import type { SessionMode } from "@/services/api/types"

export type DeniedPermission = "microphone" | "camera" | "both"

type CheckPermission = () => Promise<{ granted: boolean }>

/** The checks run one after the other, because Android shows one permission dialog at a time. */
async function findDeniedPermission(
  mode: SessionMode,
  checkMicrophone: CheckPermission,
  checkCamera: CheckPermission,
): Promise<DeniedPermission | null> {
  const hasMicrophone = mode === "text" || (await checkMicrophone()).granted
  const hasCamera = mode !== "video" || (await checkCamera()).granted
  if (hasMicrophone) return hasCamera ? null : "camera"
  return hasCamera ? "microphone" : "both"
}

/** Requests the permissions that a mode needs, and holds the state of the settings prompt. */
export function useModePermissions(currentMode: SessionMode) {
  const [, requestCamera, getCamera] = useCameraPermissions({ get: false })
  const [denied, setDenied] = useState<DeniedPermission | null>(null)
  const isPromptVisible = denied !== null

  useEffect(() => {
    if (!isPromptVisible) return
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return
      void findDeniedPermission(currentMode, getRecordingPermissionsAsync, getCamera).then(
        setDenied,
      )
    })
    return () => subscription.remove()
  }, [currentMode, getCamera, isPromptVisible])

  /** Resolves with true when `mode` has every permission that it needs. */
  async function requestPermissions(mode: SessionMode): Promise<boolean> {
    const deniedPermission = await findDeniedPermission(
      mode,
      requestRecordingPermissionsAsync,
      requestCamera,
    )
    setDenied(deniedPermission)
    return deniedPermission === null
  }

  return { denied, requestPermissions, dismissPrompt: () => setDenied(null) }
}

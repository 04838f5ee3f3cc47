import AsyncStorage from "@react-native-async-storage/async-storage"
import { useEffect, useState } from "react"

import type { EndOfTurnMs } from "@/services/sessionSocket/protocol"

export const END_OF_TURN_OPTIONS: readonly EndOfTurnMs[] = [1000, 2000, 4000]
const DEFAULT_END_OF_TURN_MS = 2000
const STORAGE_KEY = "openMic.endOfTurnMs"

/** The pause that ends an open-mic turn, remembered on this device. */
export function useEndOfTurnPreference() {
  const [endOfTurnMs, setEndOfTurnMs] = useState<EndOfTurnMs>(DEFAULT_END_OF_TURN_MS)

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((storedValue) => {
      const storedOption = END_OF_TURN_OPTIONS.find((option) => String(option) === storedValue)
      if (storedOption) setEndOfTurnMs(storedOption)
    })
  }, [])

  function saveEndOfTurnMs(value: EndOfTurnMs) {
    setEndOfTurnMs(value)
    void AsyncStorage.setItem(STORAGE_KEY, String(value))
  }

  return { endOfTurnMs, saveEndOfTurnMs }
}

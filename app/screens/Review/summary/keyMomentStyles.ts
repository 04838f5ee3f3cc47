import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import ShieldAlert from "lucide-react-native/icons/shield-alert"

import type { Schemas } from "@/services/api/types"
import type { Tone } from "@/theme"

export const keyMomentStyles: Record<Schemas["KeyMomentKind"], { tone: Tone; icon: LucideIcon }> = {
  merit: { tone: "success", icon: Check },
  fault: { tone: "warning", icon: CircleAlert },
  safety_fault: { tone: "error", icon: ShieldAlert },
}

import type { LucideIcon } from "lucide-react-native"
import MessageSquare from "lucide-react-native/icons/message-square"
import Mic from "lucide-react-native/icons/mic"
import Video from "lucide-react-native/icons/video"

import type { SessionMode } from "@/services/api/types"

export const modeIcons: Record<SessionMode, LucideIcon> = {
  text: MessageSquare,
  voice: Mic,
  video: Video,
}

import CircleAlert from "lucide-react-native/icons/circle-alert"

import { useAnnouncement } from "@/utils/useAnnouncement"

import { Hint } from "./Hint"

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message)
  return <Hint icon={CircleAlert} color="error" message={message} />
}

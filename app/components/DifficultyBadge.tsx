import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

import type { Client } from "@/services/api/types"

import { Badge } from "./Badge"

export function DifficultyBadge({ client }: { client: Client }) {
  const { t } = useTranslation()
  const label = t(`difficulty.${client.difficulty}`)
  if (client.locked) return <Badge label={label} icon={Lock} />
  return <Badge label={label} tone={client.difficulty === "starter" ? "success" : "warning"} />
}

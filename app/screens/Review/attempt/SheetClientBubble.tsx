import { TurnBubble } from "@/components/TurnBubble"
import { useColors } from "@/theme"

/** A client turn that stands out from a sheet, whose colour a plain bubble shares. */
export function SheetClientBubble({ text, caption }: { text: string; caption: string }) {
  const { background } = useColors()
  return (
    <TurnBubble
      speaker="client"
      text={text}
      caption={caption}
      style={{ backgroundColor: background }}
    />
  )
}

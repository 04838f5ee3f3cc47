import { createContext, type PropsWithChildren, useContext } from "react"
import { useWindowDimensions } from "react-native"

import type { TextVariant } from "./typography"

/** Larger variants grow less, but each stays larger than the next. */
const maxFontScales: Record<TextVariant, number> = {
  title: 1.4,
  heading: 1.65,
  subheading: 1.85,
  body: 2,
  small: 2,
  caption: 2,
}

export const LIMITED_FONT_SCALE = 1.3

/** In points of unscaled text. */
const MIN_MULTI_COLUMN_WIDTH = 280

const IsFontScaleLimitedContext = createContext(false)

/** Caps text at `LIMITED_FONT_SCALE`, for bars that do not scroll and rows that cannot wrap. */
export function LimitedFontScale({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  return <IsFontScaleLimitedContext value={isEnabled}>{children}</IsFontScaleLimitedContext>
}

export function useMaxFontScale(variant: TextVariant): number {
  return useContext(IsFontScaleLimitedContext) ? LIMITED_FONT_SCALE : maxFontScales[variant]
}

/** Returns the scale at which `variant` is drawn: the system's setting, up to its maximum. */
export function useFontScale(variant: TextVariant = "body"): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant))
}

/** Returns true when text is too large for the window to hold it in several columns. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_MULTI_COLUMN_WIDTH
}

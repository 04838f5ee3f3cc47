import { StyleSheet } from "react-native"

import { radius, sizes, spacing } from "@/theme"

import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface TextLinkProps extends Omit<TouchableProps, "children"> {
  label: string
  /** Plain text before the underlined label. It is part of the touch target. */
  prefix?: string
}

export function TextLink({ label, prefix, style, ...touchableProps }: TextLinkProps) {
  return (
    <Touchable role="link" style={[styles.root, style]} {...touchableProps}>
      <Text variant="small" color="textSecondary" align="center">
        {prefix && `${prefix} `}
        <Text variant="small" weight="medium" style={styles.label}>
          {label}
        </Text>
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  root: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
  label: { textDecorationLine: "underline" },
})

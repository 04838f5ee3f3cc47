import { mergeBodies } from "./reflectionText"

it("applies an edit that shortens an unchanged reflection", () => {
  expect(mergeBodies("One.", "One. Two.", "One. Two.")).toBe("One.")
})

it("does not repeat text that the other version already contains", () => {
  expect(mergeBodies("One. Two.", "One.", "One. Two. Three.")).toBe("One. Two. Three.")
})

it("is unchanged when an edit is merged with its own result", () => {
  const mergedBody = mergeBodies("Phone", "Original", "Tablet")

  expect(mergeBodies("Phone", "Original", mergedBody)).toBe(mergedBody)
})

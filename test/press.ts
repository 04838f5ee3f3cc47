import { fireEventAsync, screen } from "@testing-library/react-native"

/** Waits for the control with this role and accessible name, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }))
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name)
}

import { act, renderHook } from "@testing-library/react-native"

import { fakeApi } from "@test/fakeApi"
import { createTestProviders } from "@test/render"

import { useAuth } from "./AuthProvider"

it("ignores a late 401 for an earlier token", async () => {
  const newCredentials = { token: "new-token", userId: "user-2" }
  fakeApi.onGet("/me").reply(401)
  const { result } = renderHook(useAuth, { wrapper: createTestProviders().wrapper })
  const earlierApi = result.current.api
  await act(() => result.current.signIn(newCredentials))

  await act(() => earlierApi.request("get", "/me").catch(() => undefined))

  expect(result.current.credentials).toEqual(newCredentials)
})

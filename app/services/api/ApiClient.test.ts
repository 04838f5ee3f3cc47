import { fakeApi, httpClient } from "@test/fakeApi"

import { ApiClient } from "./ApiClient"

const api = new ApiClient(httpClient, { token: "secret", onUnauthorized: jest.fn() })

it("sends the token as a bearer header", async () => {
  await api.request("get", "/me")

  expect(fakeApi.history.get[0].headers.Authorization).toBe("Bearer secret")
})

it("gives a request 10 seconds", async () => {
  await api.request("get", "/me")

  expect(fakeApi.history.get[0].timeout).toBe(10_000)
})

it("percent-encodes path parameters", async () => {
  fakeApi.onGet(/^\/clients\//).reply(200)

  await api.request("get", "/clients/{client_id}", { path: { client_id: "a/b?c" } })

  expect(fakeApi.history.get[0].url).toBe("/clients/a%2Fb%3Fc")
})

it.each([
  ["client_locked", (route) => route.reply(403, { code: "client_locked" })],
  ["timeout", (route) => route.timeout()],
  ["network", (route) => route.networkError()],
  ["unknown", (route) => route.reply(502, "<html>Bad gateway</html>")],
])("rejects with code %s", async (expectedCode, configureRoute) => {
  configureRoute(fakeApi.onGet("/me"))

  await expect(api.request("get", "/me")).rejects.toMatchObject({ code: expectedCode })
})

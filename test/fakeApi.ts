import AxiosMockAdapter from "axios-mock-adapter"

import { createHttpClient } from "@/services/api/httpClient"
import { planValues } from "@/services/api/schema"

import { buildCatalogue, buildEntitlement, buildPage, buildPlan, buildUser } from "./builders"

export const API_URL = "https://api.sitwith.test"

export const httpClient = createHttpClient(API_URL)

/** Answers the app's requests. Registering a route again replaces its answer; others get a 404. */
export const fakeApi = new AxiosMockAdapter(httpClient.axiosInstance)

/** Restores the answers for an onboarded Free user with 10 credits. */
export function resetFakeApi(): void {
  fakeApi.reset()
  fakeApi.onGet("/me").reply(200, buildUser())
  fakeApi.onGet("/me/entitlement").reply(200, buildEntitlement())
  fakeApi.onGet("/plans").reply(200, buildPage(planValues.map(buildPlan)))
  fakeApi.onGet("/clients").reply(200, buildPage(buildCatalogue()))
  fakeApi.onGet("/reflections").reply(200, buildPage([]))
}

/** Returns the parsed JSON bodies of the requests made to `url`, oldest first. */
export function getRequestBodies(method: "post" | "put" | "patch", url: string): unknown[] {
  return fakeApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data))
}

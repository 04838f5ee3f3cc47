import type { Services } from "@/services/Services"

import { API_URL, httpClient } from "./fakeApi"
import { FakeTokenStore } from "./FakeTokenStore"
import { FakeBillingService } from "../dev/FakeBillingService"
import { createFakeLiveSessionServices } from "../dev/liveSession/fakeLiveSessionServices"

/** Services for a signed-in user, whose requests go to `fakeApi`. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: API_URL,
    httpClient,
    tokenStore: new FakeTokenStore({ token: "test-token", userId: "user-1" }),
    openDeviceSettings: jest.fn().mockResolvedValue(undefined),
    liveSession: createFakeLiveSessionServices(),
    billing: new FakeBillingService(async () => null),
    sharing: {
      sharePdf: jest.fn(),
      shareCsv: jest.fn(),
      shareText: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    ...overrides,
  }
}

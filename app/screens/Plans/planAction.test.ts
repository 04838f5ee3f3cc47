import { planValues } from "@/services/api/schema"
import { buildEntitlement, buildPlan } from "@test/builders"

import { getPlanAction, getSuggestedPlan } from "./planAction"

it.each([
  ["free", "free", "free", "current"],
  ["free", "free", "pro", "subscribe"],
  ["pro", "pro", "pro", "current"],
  ["pro", "pro", "max", "upgrade"],
  ["pro", "pro", "standard", "downgrade"],
  ["pro", "pro", "free", "cancel"],
  ["pro", "free", "pro", "resume"],
  ["pro", "free", "free", "scheduled"],
  ["pro", "standard", "standard", "scheduled"],
])(
  "on %s renewing as %s, selecting %s is the %s action",
  (plan, renewalPlan, selected, expected) => {
    const entitlement = buildEntitlement({ plan, renewalPlan })

    expect(getPlanAction(entitlement, buildPlan(selected), false)).toBe(expected)
  },
)

it.each([
  ["free", "standard"],
  ["pro", "max"],
  ["max", "max"],
])("on %s, suggests %s", (plan, expected) => {
  const suggested = getSuggestedPlan(planValues.map(buildPlan), buildEntitlement({ plan }))

  expect(suggested.plan).toBe(expected)
})

import type { components } from "./schema"

export type Schemas = components["schemas"]

export type Approach = Schemas["Approach"]
export type Client = Schemas["ClientResponse"]
export type ClientSummary = Schemas["ClientSummary"]
export type Difficulty = Schemas["Difficulty"]
export type Entitlement = Schemas["EntitlementResponse"]
export type FocusSkill = Schemas["FocusSkill"]
export type Plan = Schemas["Plan"]
export type PracticeSession = Schemas["PracticeSessionDetail"]
export type SessionMode = Schemas["SessionMode"]
export type SkillTag = Schemas["SkillTag"]
export type Speaker = Schemas["Speaker"]
export type Turn = Schemas["TurnResponse"]
export type User = Schemas["UserResponse"]

import type {
  Client,
  Entitlement,
  Plan,
  PracticeSession,
  Schemas,
  Turn,
  User,
} from "@/services/api/types"

const monthlyCreditsByPlan = { free: 10, standard: 36, pro: 60, max: 120 }

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "user-1",
    email: "sam@example.com",
    displayName: "Sam",
    defaultApproach: "person_centred",
    spokenRepliesEnabled: true,
    disclaimerAccepted: true,
    disclaimerAcceptedAt: "2027-01-03T12:00:00Z",
    isOnboarded: true,
    createdAt: "2027-01-03T12:00:00Z",
    ...overrides,
  }
}

export function buildPlan(plan: Plan): Schemas["PlanResponse"] {
  const capMinutes = plan === "max" ? 15 : 10
  return {
    plan,
    productId: plan === "free" ? null : `app.sitwith.${plan}.monthly`,
    monthlyCredits: monthlyCreditsByPlan[plan],
    includesAdvancedClients: plan !== "free",
    capMinutes: { text: capMinutes, voice: capMinutes, video: 10 },
    creditsPerMinute: { text: 1, voice: 1, video: 3 },
  }
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  const plan = buildPlan(overrides.plan ?? "free")
  const balance = overrides.balance ?? plan.monthlyCredits
  return {
    ...plan,
    periodId: "period-1",
    periodStart: "2027-01-03T12:00:00Z",
    periodEnd: "2027-02-03T12:00:00Z",
    creditsUsed: plan.monthlyCredits - balance,
    balance,
    storeStatus: "active",
    store: plan.productId ? "app_store" : null,
    renewalPlan: plan.plan,
    configuredStores: ["app_store", "play_store"],
    ...overrides,
  }
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  const id = overrides.id ?? "priya"
  return {
    id,
    name: "Priya",
    age: 29,
    pronouns: "she",
    topic: "Work stress",
    difficulty: "starter",
    portraitUrl: `/clients/${id}/portrait`,
    sceneUrl: `/clients/${id}/scene`,
    tagline: "Barely sleeping.",
    presentingIssue: "Promoted to team lead four months ago.",
    background: "Lives in Leeds.",
    sessionNumber: 1,
    earlierSessionNotes: null,
    contentNote: null,
    suitedSkills: "Openings and reflecting feeling",
    locked: false,
    ...overrides,
  }
}

/** Two starter clients, and an advanced one who is locked on Free. */
export function buildCatalogue(plan: Plan = "free"): Client[] {
  return [
    buildClient(),
    buildClient({ id: "margaret", name: "Margaret", age: 68, topic: "Bereavement" }),
    buildClient({
      id: "daniel",
      name: "Daniel",
      age: 44,
      pronouns: "he",
      topic: "Burnout",
      difficulty: "advanced",
      locked: plan === "free",
    }),
  ]
}

export function buildTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    id: `turn-${overrides.index ?? 0}`,
    index: 0,
    speaker: "user",
    text: "Where would you like to start?",
    startedAtMs: 0,
    silenceMs: null,
    nonverbalCue: null,
    emotion: null,
    pauseMs: 0,
    ...overrides,
  }
}

export function buildSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  return {
    id: "session-1",
    clientId: "priya",
    client: buildClient(),
    approach: "person_centred",
    mode: "text",
    focusSkill: null,
    state: "feedback_ready",
    startedAt: "2027-01-10T12:00:00Z",
    endedAt: "2027-01-10T12:03:00Z",
    elapsedMs: 180_000,
    minutesBilled: 3,
    creditsCharged: 3,
    capMinutes: 10,
    endReason: "user",
    endDetail: null,
    turns: [],
    ...overrides,
  }
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor }
}

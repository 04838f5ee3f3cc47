import type {
  Approach,
  Difficulty,
  FocusSkill,
  Plan,
  SessionMode,
  SkillTag,
} from "@/services/api/types"

export const approach = {
  person_centred: "Person-centred",
  cbt: "CBT",
  psychodynamic: "Psychodynamic",
  integrative: "Integrative",
  solution_focused: "Solution-focused",
  motivational_interviewing: "Motivational interviewing",
  gestalt: "Gestalt",
  existential: "Existential",
} as const satisfies Record<Approach, string>

export const approachDescription = {
  person_centred: "Empathy, acceptance and the client’s lead",
  cbt: "How thoughts, feelings and actions connect",
  psychodynamic: "Patterns, the past and the relationship",
  integrative: "Drawing on what fits this client",
  solution_focused: "Hopes, exceptions and small steps",
  motivational_interviewing: "The client’s own reasons for change",
  gestalt: "Awareness in the here and now",
  existential: "Meaning, choice and responsibility",
} as const satisfies Record<Approach, string>

export const mode = {
  text: "Text",
  voice: "Voice",
  video: "Video",
} as const satisfies Record<SessionMode, string>

export const focusSkill = {
  opening: "Opening",
  silence: "Silence",
  rupture: "Rupture",
  intervention: "Intervention",
  ending: "Ending",
} as const satisfies Record<FocusSkill, string>

export const difficulty = {
  starter: "Starter",
  advanced: "Advanced",
} as const satisfies Record<Difficulty, string>

export const plan = {
  free: "Free",
  standard: "Standard",
  pro: "Pro",
  max: "Max",
} as const satisfies Record<Plan, string>

export const skillTag = {
  opening: "Opening",
  minimal_encourager: "Encourager",
  silence: "Silence",
  paraphrase: "Paraphrase",
  empathic_reflection: "Reflecting feeling",
  summary: "Summary",
  open_question: "Open question",
  closed_question: "Closed question",
  validation: "Validation",
  reassurance: "Reassurance",
  immediacy: "Immediacy",
  self_disclosure: "Self-disclosure",
  challenge: "Challenge",
  interpretation: "Interpretation",
  technique: "Technique",
  information: "Information",
  advice: "Advice",
  rupture_repair: "Repair",
  risk_assessment: "Asking about risk",
  ending: "Ending",
  other: "Other",
} as const satisfies Record<SkillTag, string>

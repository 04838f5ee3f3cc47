export const sessionSetup = {
  title: "Session with {{name}}",
  approach: "Approach",
  mode: "Mode",
  modeCost_one: "{{count}} credit a\u00A0min",
  modeCost_other: "{{count}} credits a\u00A0min",
  modeHint: {
    text: "Type your turns. The clock starts with your first.",
    voice: "Speak aloud and hear {{name}} answer, with captions.",
    video:
      "Read {{name}}’s face as you talk: you may see a withdrawal before you hear it. Your own picture never leaves this phone.",
  },
  focusSkill: "Focus skill",
  optional: "(optional)",
  focusHint: {
    none: "Choose one to set the scene, or follow {{name}}’s lead.",
    opening: "{{name}} arrives unsure and waits for you to begin.",
    silence: "{{name}} will go quiet. Judge when to wait and when to speak.",
    rupture: "Something will go wrong between you. Notice it and repair it.",
    intervention: "{{name}} will bring something your approach can work with.",
    ending: "Time is nearly up, and {{name}} has one more thing to say.",
  },
  plannedLength: "Planned length",
  shorter: "One minute shorter",
  longer: "One minute longer",
  framing: "{{name}} is simulated. Please leave real clients out of it.",
  balance_one: "credit left",
  balance_other: "credits left",
  cost_one: "credit a minute",
  cost_other: "credits a minute",
  affordable_one: "minute available",
  affordable_other: "minutes available",
  endsEarly_one: "Your credits cover {{count}} minute, so it will end there.",
  endsEarly_other: "Your credits cover {{count}} minutes, so it will end there.",
  insufficient: "Not enough credits for a minute. They reset on {{date}}.",
  insufficientForVideo: "Not enough credits for video. You can still use text or voice.",
  start: "Start session",
  permission: {
    microphone: {
      title: "Allow the microphone",
      message:
        "{{name}} can’t hear you without it. Turn it on for Sitwith in your phone’s settings, or practise by text.",
    },
    camera: {
      title: "Allow the camera",
      message:
        "Video shows your own picture beside {{name}}’s, and it never leaves this phone. Turn the camera on for Sitwith in your phone’s settings, or practise another way.",
    },
    both: {
      title: "Allow the microphone and camera",
      message:
        "Video needs both. Turn them on for Sitwith in your phone’s settings, or practise by text.",
    },
    openSettings: "Open settings",
    useVoice: "Use voice instead",
    useText: "Use text instead",
  },
} as const

export const common = {
  appName: "Sitwith",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  retry: "Retry",
  save: "Save",
  done: "Done",
  today: "Today",
  yesterday: "Yesterday",
  loading: "Loading",
  seePlans: "See plans",
  openPlansHint: "Opens plans",
  chooseClient: "Choose a client",
  chooseApproach: "Choose an approach",
  simulatedClient: "Simulated client",
  nameAndAge: "{{name}}, {{age}}",
  credits_one: "{{count}} credit",
  credits_other: "{{count}} credits",
  minutes: "{{count}} min",
  errorTitle: "That didn’t load",
  offlineTitle: "You’re offline",
  offlineMessage: "This will load as soon as you’re connected again.",
  offlineBanner: "You’re offline. Showing what was saved.",
  refreshFailed: "We couldn’t update this. Showing what was saved.",
  crashTitle: "Sitwith hit a problem",
  crashMessage: "Your saved sessions and reflections are safe.",
  restart: "Restart",
} as const

export const tabs = { Clients: "Clients", History: "History", Progress: "Progress" } as const

export const support = {
  title: "Support for you",
  introduction:
    "Sitwith is for practice, and nobody is reading along. If you’re struggling, these people are there day and night.",
  samaritans: { title: "Call Samaritans on 116 123", description: "Free, whatever you’re facing." },
  shout: { title: "Text SHOUT to 85258", description: "Free, if you’d rather not talk." },
  emergency: { title: "Call 999", description: "If you or someone else is in danger now." },
  outsideUk: "Outside the UK, call your local emergency number.",
  linkFailed: "This device can’t call or text. Please use a phone to reach these numbers.",
} as const

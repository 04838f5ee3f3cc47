export const settings = {
  title: "Settings",
  offline: "You’re offline. Connect to change your settings.",
  saveFailed: "That change wasn’t saved. {{reason}}",
  framing: "A training tool, not therapy. Every client is simulated.",
  group: {
    practice: "Practice",
    plan: "Plan and credits",
    data: "Your data",
    about: "About and help",
  },
  profile: { title: "Your profile", edit: "Edit profile", email: "You sign in as {{email}}." },
  defaultApproach: "Default approach",
  spokenReplies: {
    label: "Spoken replies",
    description: "Hear clients in voice and video. Captions are there either way.",
  },
  plan: { label: "Your plan", summary: "{{plan}} · {{credits}} left" },
  storedData: {
    title: "What we store about you",
    account: {
      title: "Your account",
      description:
        "Your e-mail address, name, approach and settings, until you delete the account.",
    },
    practice: {
      title: "Your practice",
      description:
        "Transcripts, feedback, bookmarks, reflections and replies you report, until you delete the session.",
    },
    billing: {
      title: "Your plan",
      description:
        "Your credit history and the store’s reference for a subscription. We never see payment details.",
    },
    device: {
      title: "On this phone",
      description: "History, reviews and reflections to read offline, until you sign out.",
    },
    media: {
      title: "Never your voice or picture",
      description:
        "Recordings are discarded once transcribed. Your camera picture never leaves this phone.",
    },
  },
  signOut: {
    label: "Sign out",
    title: "Sign out?",
    message:
      "Your sessions and reflections stay in your account. The copies on this phone will be removed.",
    unsyncedMessage_one:
      "{{count}} reflection has changes that are only on this phone, and signing out discards them. To keep them, save it while you’re connected.",
    unsyncedMessage_other:
      "{{count}} reflections have changes that are only on this phone, and signing out discards them. To keep them, save each one while you’re connected.",
    discard: "Discard and sign out",
    stay: "Stay signed in",
    failed: "We couldn’t clear this phone, so you’re still signed in. Please try again.",
  },
  deletion: {
    label: "Delete account and data",
    title: "Delete account",
    warning: "This can’t be undone",
    introduction:
      "You’ll be signed out everywhere at once. Your sessions, transcripts, feedback, reflections and credits will be removed within 30 days.",
    export: {
      title: "Keep your CPD record first",
      description: "Export your sessions and reflections while you still can.",
    },
    subscription: {
      title: "Cancel your subscription",
      description: "Deleting your account doesn’t stop the payments. Cancel them in {{storeName}}.",
    },
    confirmationWord: "DELETE",
    confirmationLabel: "Type DELETE to confirm",
    confirmationMismatch: "Type the word DELETE to go ahead.",
    offline: "You’re offline. Connect to delete your account.",
    submit: "Delete my account",
  },
} as const

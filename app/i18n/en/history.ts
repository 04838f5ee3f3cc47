export const history = {
  offline: "You’re offline. Saved sessions are still here.",
  loadNextPage: "Show earlier sessions",
  nextPageFailed: "We couldn’t load earlier sessions.",
  nextPageOffline: "Earlier sessions will load when you’re connected.",
  emptyTitle: "No sessions yet",
  emptyMessage: "Each session you practise is kept here, with its feedback and your reflection.",
  rating: "Rated {{rating}} out of 5",
  state: {
    setup: "In progress",
    live: "In progress",
    ended: "Too short",
    feedback_pending: "Generating…",
    feedback_ready: "Feedback ready",
    feedback_failed: "Feedback failed",
  },
  reflectionStatus: {
    saved: "Reflection written",
    waiting: "Reflection waiting to sync",
    deleting: "Reflection deletion waiting to sync",
    draft: "Reflection draft not saved",
  },
  openReflection: "Open reflection",
  deletionHint: "Swipe a session to the left to delete it.",
  deleteSession: "Delete session",
  deleteTitle: "Delete this session?",
  deleteMessage:
    "Your session with {{name}} will be removed, with its transcript, feedback and reflection. This can’t be undone, and credits aren’t refunded.",
} as const

export const onboarding = {
  notice: {
    title: "Practise the conversation before it counts.",
    introduction:
      "Rehearse openings, silences and ruptures, then get feedback on every turn you take.",
    training: {
      title: "A training tool, not therapy",
      description:
        "For skills practice and CPD. It isn’t supervision, assessment or placement hours.",
    },
    simulated: { title: "Every client is simulated", description: "No real person takes part." },
    confidentiality: {
      title: "Keep real clients out of it",
      description: "Never enter their details.",
    },
    accept: "I understand, continue",
    supportPrefix: "Need support yourself?",
    supportLink: "Find help now",
  },
  links: { training: "Training notice", privacy: "Privacy notice" },
  email: {
    title: "Sign in or sign up",
    introduction:
      "We’ll send a six-digit code to sign you in, or to create your free account. There’s no password.",
    label: "E-mail address",
    placeholder: "you@example.com",
    required: "Enter your e-mail address.",
    invalid: "That doesn’t look like an e-mail address.",
    submit: "Send code",
  },
  code: {
    title: "Check your inbox",
    introduction: "We sent a code to {{email}}. It works for 10 minutes.",
    label: "Six-digit code",
    incomplete: "Enter all six digits.",
    paste: "Paste code",
    nothingToPaste: "Copy the code from the e-mail first.",
    resend: "Send a new code",
    resendCountdown: "New code in {{seconds}} s",
    resent: "We’ve sent a new code. The earlier one no longer works.",
    submit: "Sign in",
  },
  profile: {
    title: "A little about you",
    introduction:
      "Your feedback follows the approach you’re training in. You can change it for any session.",
    nameLabel: "Your name",
    nameHint: "It appears on anything you share with a supervisor.",
    nameRequired: "Enter your name.",
    nameTooLong: "A name can have up to {{limit}} characters.",
    approachLabel: "Your main approach",
    approachRequired: "Choose the approach you’re training in.",
    acceptance:
      "By continuing, you accept that Sitwith is a training tool and its clients are simulated.",
    submit: "Meet the clients",
  },
} as const

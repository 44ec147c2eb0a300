export const account = {
  signedOut: {
    title: 'Sign in to ask questions',
    message:
      'An account holds your credits for the AI assistant. Tables, dashboards and the ERD work without one.',
  },
  signIn: {
    action: 'Sign in',
    title: 'Sign in or sign up',
    message:
      'We’ll email you a 6-digit code. If you’re new, that creates your account.',
    email: 'Email',
    emailPlaceholder: 'you@example.com',
    emailRequired: 'Enter your email address.',
    emailInvalid: 'Enter one email address, like you@example.com.',
    sendCode: 'Send code',
    enterEarlierCode: 'I already have a code',
    footnote: 'Your connections are never sent to us.',
  },
  code: {
    title: 'Check your email',
    messageBeforeEmail: 'Enter the 6-digit code we sent to ',
    messageAfterEmail: '. It works for 10\u00A0minutes.',
    label: 'Sign-in code',
    tooLong: 'The code has only 6 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'New code sent',
  },
  keystore: {
    readFailed: 'Can’t read your saved sign-in',
    readFailedMessage: 'It has been left as it is. Try again, or sign in.',
    signInFailed:
      'This device’s secure storage is unavailable, so your sign-in couldn’t be saved. Restart the device, then send a new code.',
    signOutFailed: 'Couldn’t sign out: secure storage is unavailable',
  },
  balance: {
    positive: 'One credit for each answered question',
    zero: 'Buy credits to ask questions',
    negative:
      'A refund took back credits you had used. Ask works again above zero.',
  },
  packs: {
    label: 'Buy credits',
    buy: 'Buy {{credits}} for {{price}}',
    footer: 'Credits never expire and work on all your devices.',
  },
  creditsAdded_one: '{{count, number}} credit added',
  creditsAdded_other: '{{count, number}} credits added',
  stores: { apple: 'the App Store', google: 'Google Play' },
  notices: {
    pricesUnavailable: {
      title: 'Can’t load prices',
      message: 'Check that this device is signed in to {{store}}.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You weren’t charged.' },
    failed: {
      title: 'Purchase didn’t go through',
      message: 'Check your payment method in {{store}}, then try again.',
    },
    pending: {
      title: 'Waiting for payment',
      message:
        'If {{store}} approves it, your credits are added automatically. If not, you aren’t charged.',
    },
    unconfirmed: {
      title: 'Your credits are on their way',
      message:
        'Your payment is safe. We’ll add them as soon as we can confirm it.',
    },
    rejected: {
      title: 'Purchase couldn’t be verified',
      message:
        'No credits were added. If you were charged, ask {{store}} for a refund.',
    },
    otherAccount: {
      title: 'A purchase belongs to another account',
      message: 'Sign in with the email that bought it to get its credits.',
    },
    signedOut: {
      title: 'A purchase is waiting',
      message: 'Sign in with the email that bought it to get its credits.',
    },
  },
  orders: {
    label: 'Purchases',
    empty: 'No purchases yet',
    statuses: {
      created: 'Started',
      paid: 'Paid',
      failed: 'Failed',
      refunded: 'Refunded',
    },
  },
  offline: 'Go online to buy credits and see purchases.',
  signOut: 'Sign out',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This permanently deletes {{email}} and its purchase history. Your saved connections and dashboards stay on this device.',
    creditsLost_one: 'You’ll lose {{count, number}} unused credit',
    creditsLost_other: 'You’ll lose {{count, number}} unused credits',
    done: 'Account deleted',
  },
  errors: {
    offline: {
      title: 'No network',
      message: 'Join a Wi-Fi or mobile network, then try again.',
    },
    unreachable: {
      title: 'Can’t reach Rowbeam',
      message: 'Check that this network has internet access, then try again.',
    },
    timeout: {
      title: 'Rowbeam didn’t answer',
      message: 'There was no answer after 30 seconds. Try again.',
    },
    cancelled: { title: 'Cancelled', message: 'Try again when you’re ready.' },
    unauthorized: {
      title: 'You’ve been signed out',
      message: 'Sign in again to continue.',
    },
    insufficientCredits: {
      title: 'No credits left',
      message: 'Buy credits to ask another question.',
    },
    rateLimited: {
      title: 'Too many requests',
      message: 'Wait a moment, then try again.',
      retryAfter: 'Try again in {{delay}}.',
    },
    invalidRequest: {
      title: 'Request not accepted',
      message: 'Check what you entered. If it keeps happening, update Rowbeam.',
    },
    requestTooLarge: {
      title: 'Too much to send',
      message:
        'The question and table structure are over the 1 MB limit. No credit was used.',
    },
    codeIncorrect: {
      title: 'Wrong code',
      message: 'That code isn’t right. Check the newest email.',
    },
    codeExpired: {
      title: 'Code expired',
      message: 'That code has expired or had too many tries. Send a new one.',
    },
    mailUnavailable: {
      title: 'Couldn’t send the email',
      message: 'Check the address, then try again in a moment.',
    },
    modelUnavailable: {
      title: 'The AI couldn’t answer',
      message: 'No credit was used. Try again in a moment.',
    },
    modelTimeout: {
      title: 'The AI took too long',
      message: 'No credit was used. Try again, or ask a simpler question.',
    },
    serverError: {
      title: 'Rowbeam had a problem',
      message: 'Something went wrong on our side. Try again in a moment.',
    },
  },
} as const;

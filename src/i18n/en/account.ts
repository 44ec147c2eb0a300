export const account = {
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
      message: 'That code isn’t right. Check the newest email and try again.',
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

export const account = {
  signIn: 'Sign in',
  sessionExpired: 'You were signed out. Please sign in again.',
  like: {
    label: 'Like',
    labelWithCount: 'Like {{likeCount}}',
    add: 'Like ({{likeCount}})',
    remove: 'Remove like ({{likeCount}})',
  },
  email: {
    title: 'Keep your trip in sync',
    likeTitle: 'Sign in to like',
    message: 'We’ll email you a 6-digit code.\nNo password needed.',
    label: 'Email address',
    invalid: 'Enter an address like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the 6-digit code we sent to',
    label: '6-digit code',
    validity: 'Valid for 10 minutes',
    invalid: 'Code invalid. Try again or send a new code.',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{seconds}} s',
    resent: 'New code sent',
  },
};

const HOUR_MS = 60 * 60 * 1000;
const MINUTE_MS = 60 * 1000;

function formatTimeLeft(remainingMs) {
  const [count, unit] =
    remainingMs >= HOUR_MS
      ? [Math.floor(remainingMs / HOUR_MS), 'hour']
      : [Math.ceil(remainingMs / MINUTE_MS), 'minute'];
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

const CONNECTION_ERROR =
  'We couldn’t reach Plumbline. Check your connection and try again.';

export default {
  tagline: 'Measure, design and quote before you leave the room.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signOut: 'Sign out',
  sessionNotSaved:
    'This device couldn’t save your sign-in status. Free up some storage space.',

  fieldErrors: {
    emailRequired: 'Enter your e-mail address.',
    emailInvalid: 'Enter an address like sam@example.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: minLength => `Use at least ${minLength} characters.`,
    codeInvalid: 'Enter the 8 digits from the e-mail.',
  },

  requestErrors: {
    invalidCredentials: 'That e-mail and password don’t match.',
    wrongPassword: 'That password isn’t right.',
    invalidResetCode:
      'That code is wrong or has run out. Check it, or send a new one.',
    rateLimited: seconds =>
      `Too many attempts. Try again in ${formatTimeLeft(seconds * 1000)}.`,
    timeout: 'Plumbline is taking too long to answer. Please try again.',
    network: CONNECTION_ERROR,
    unexpected: 'Plumbline isn’t available right now. Try again in a moment.',
  },

  signIn: {
    title: 'Welcome back',
    message: 'Sign in to open your projects.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    newAccountPrompt: 'New to Plumbline?',
    newAccount: 'Set up your account',
  },

  reset: {
    requestTitle: 'Reset your password',
    requestMessage: 'We’ll e-mail you a code for choosing a new one.',
    sendCode: 'Send code',
    haveCode: 'I already have a code',
    confirmTitle: 'Choose a new password',
    confirmMessage: 'Enter the code from our e-mail.',
    codeSentMessage: email =>
      `If ${email} has an account, a code is on its way. It works for 15 minutes.`,
    newAccountTitle: 'Set up your account',
    newAccountMessage:
      'Enter the code from your welcome e-mail and choose a password.',
    code: 'Code',
    newPassword: 'New password',
    passwordHint: minLength => `At least ${minLength} characters.`,
    submit: 'Save password and sign in',
    resendCode: 'Send a new code',
    backToSignIn: 'Back to sign in',
  },

  renewal: {
    banner: 'Syncing is paused. Your work is safe on this device.',
    action: 'Enter password',
    title: 'Enter your password',
    message: email =>
      `Your sign-in as ${email} has run out. Everything on this device is kept.`,
    hint: 'Forgotten it? Sign out and reset it. Your work stays here.',
    submit: 'Continue',
  },

  gate: {
    checkingTitle: 'Checking your subscription',
    checkingMessage: 'This only takes a moment.',
    unknownTitle: 'We couldn’t check your subscription',
    unknownMessage:
      'Connect to the internet once. After that, Plumbline works for three days without a signal.',
    expiredTitle: 'Renew to carry on',
    expiredMessage: date => `Your subscription ended on ${date}.`,
    inactiveTitle: 'Subscribe to start designing',
    inactiveMessage: 'This account has no active subscription.',
    benefits: [
      'Plan and tile a room in minutes',
      'Show it in 3D, with realistic photos',
      'Price every item as you go',
    ],
    projectsKept:
      'Your projects are kept, and open again as soon as you subscribe.',
    loadFailedTitle: 'We couldn’t open your projects',
    loadFailedMessage:
      'This device’s storage couldn’t be read. Nothing has been changed. Try again, or restart the device and check for an update to Plumbline.',
    settings: 'Settings',
    signedInAs: email => `Signed in as ${email}`,
  },

  subscription: {
    purchase: 'Subscribe',
    restore: 'Restore purchase',
    checkNow: 'Check now',
    checking: 'Checking your subscription…',
    levels: {
      active: 'Active',
      grace: 'Grace period',
      readOnly: 'Read-only',
      expired: 'Not active',
      unknown: 'Not checked',
    },
    activeUntil: date => `Active until ${date}.`,
    active: 'Your subscription is active.',
    lastChecked: time => `Last checked ${time}.`,
    graceUnchecked: remainingMs =>
      `We can’t check your subscription right now. You can keep editing for ${formatTimeLeft(remainingMs)}.`,
    graceTimeLeft: remainingMs => `${formatTimeLeft(remainingMs)} left offline`,
    graceExpired: remainingMs =>
      `Your subscription is due for renewal. You can keep editing for ${formatTimeLeft(remainingMs)}.`,
    readOnly:
      'Read-only. Connect to the internet so that we can check your subscription.',
    purchaseErrors: {
      purchaseUnavailable:
        'Subscriptions can’t be bought in the app yet. Contact whoever set up your account, then tap Restore purchase.',
      purchaseRefused:
        'The payment was declined. Check your payment details and try again.',
      purchaseCancelled: 'You cancelled the purchase. Nothing was charged.',
      stillExpired: 'We found no active subscription for this account.',
      unexpected: CONNECTION_ERROR,
    },
  },
};

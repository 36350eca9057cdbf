import { common } from './common';

export const auth = {
  language: 'Language',
  version: 'Version {{version}}',
  signIn: {
    tagline: 'Every receipt, on record',
    description: "Use your company account to see today's deliveries.",
    action: 'Corporate sign-in',
  },
  lock: {
    title: 'Session locked',
    description: 'The app locks after 15 minutes without\u00a0use.',
    action: 'Sign in again',
    offlineDescription: 'There is no connection. Unlock the app to keep working.',
    useBiometrics: 'Use fingerprint or face',
    unlockOffline: 'Unlock offline',
  },
  warning: {
    title: 'The app locks in under 2 minutes',
    message: 'Touch the screen to stay signed in.',
    notificationTitle: 'Constancia locks at {{time}}',
    notificationBody: 'Open Constancia and touch the screen to stay signed in.',
  },
  pin: {
    title: 'Choose a PIN',
    description: 'These 6 digits unlock the app on this phone when there is no connection.',
    label: 'Your PIN',
    newLabel: 'New PIN',
    repeatLabel: 'Repeat the PIN',
    save: 'Save PIN',
    skip: 'Skip',
    change: 'Change PIN',
    errors: {
      length: 'Enter 6 digits.',
      too_simple: 'That PIN is too easy to guess.',
      mismatch: 'The two PINs are different.',
      storage: 'This phone could not save the PIN.',
      wrong_one: 'Wrong PIN. {{count}} try left.',
      wrong_other: 'Wrong PIN. {{count}} tries left.',
    },
  },
  offline: {
    title: 'Signing in needs a connection',
    message: 'Check your mobile data or Wi-Fi.',
  },
  failure: {
    sign_in_failed: 'Sign-in failed, try again',
    update_required: 'Update Constancia to sign in.',
    pin_locked_out: 'The PIN was wrong five times. Sign in with your company account.',
    role_missing: 'This account has no access to Constancia. Talk to your supervisor.',
    account_deactivated: 'This account is deactivated. Talk to your supervisor.',
    storage_failed: 'The app could not open its storage. Free up some space and try again.',
    biometric_failed: common.identityCheck.failed,
    biometric_locked_out: common.identityCheck.lockedOut,
  },
} as const;

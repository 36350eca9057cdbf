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
    unlockOffline: 'Unlock offline',
  },
  warning: {
    title: 'The app locks in under 2 minutes',
    toastMessage: 'Touch the screen to stay signed in.',
    notificationBody: 'Open Constancia and touch the screen to stay signed in.',
  },
  unsent: {
    courier_one: '{{count}} delivery is safe on this phone and uploads when you sign in.',
    courier_other: '{{count}} deliveries are safe on this phone and upload when you sign in.',
    supervisor_one: '{{count}} change is safe on this phone and uploads when you sign in.',
    supervisor_other: '{{count}} changes are safe on this phone and upload when you sign in.',
  },
  offline: {
    title: 'Signing in needs a connection',
    message: 'Check your mobile data or Wi-Fi.',
    unlockMessage: 'Use your fingerprint or face to keep working, and sign in later to upload.',
  },
  failure: {
    sign_in_failed: 'Sign-in failed, try again',
    role_missing: 'This account has no access to Constancia. Talk to your supervisor.',
    account_deactivated: 'This account is deactivated. Talk to your supervisor.',
    storage_failed: 'The app could not open its storage. Free up some space and try again.',
    biometric_failed: common.identityCheck.failed,
    biometric_locked_out: common.identityCheck.lockedOut,
  },
} as const;

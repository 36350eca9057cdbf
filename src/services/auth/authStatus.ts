import type { UserSession } from '../session/userSession';
import type { UnlockMethod } from './offlineUnlock';

export type AuthFailure =
  | 'sign_in_failed'
  | 'update_required'
  | 'role_missing'
  | 'account_deactivated'
  | 'storage_failed'
  | 'biometric_failed'
  | 'biometric_locked_out'
  | 'pin_locked_out';

export type AuthPhase =
  /** `expired` follows a 401. */
  | { status: 'restoring' | 'signed_out' | 'locked' | 'expired' }
  | { status: 'signed_in'; session: UserSession; needsPin: boolean };

export interface AuthStatus {
  phase: AuthPhase;
  pendingAttempt: 'sign_in' | UnlockMethod | null;
  failure: AuthFailure | null;
  /** Set after a wrong PIN, until the next attempt of any kind. */
  remainingPinAttemptCount: number | null;
  isLockImminent: boolean;
  isServerReachable: boolean;
  /** Empty unless the app is locked and the server is unreachable. */
  unlockMethods: UnlockMethod[];
}

export type AuthEvent =
  | { type: 'phase_entered'; phase: AuthPhase }
  | { type: 'attempt_started'; attempt: NonNullable<AuthStatus['pendingAttempt']> }
  | { type: 'attempt_finished'; failure: AuthFailure | null }
  | { type: 'pin_refused'; remainingAttemptCount: number }
  | { type: 'pin_setup_finished' }
  | { type: 'lock_warning_changed'; isLockImminent: boolean }
  | { type: 'server_checked'; isReachable: boolean; permittedMethods: UnlockMethod[] };

export const INITIAL_AUTH_STATUS: AuthStatus = {
  phase: { status: 'restoring' },
  pendingAttempt: null,
  failure: null,
  remainingPinAttemptCount: null,
  isLockImminent: false,
  isServerReachable: true,
  unlockMethods: [],
};

export function reduceAuthStatus(state: AuthStatus, event: AuthEvent): AuthStatus {
  const { phase } = state;
  switch (event.type) {
    case 'phase_entered':
      return { ...INITIAL_AUTH_STATUS, phase: event.phase, pendingAttempt: state.pendingAttempt };
    case 'attempt_started':
      return {
        ...state,
        pendingAttempt: event.attempt,
        failure: null,
        remainingPinAttemptCount: null,
      };
    case 'attempt_finished':
      return { ...state, pendingAttempt: null, failure: event.failure };
    case 'pin_refused':
      return { ...state, remainingPinAttemptCount: event.remainingAttemptCount };
    case 'pin_setup_finished':
      return phase.status === 'signed_in'
        ? { ...state, phase: { ...phase, needsPin: false } }
        : state;
    case 'lock_warning_changed':
      return { ...state, isLockImminent: event.isLockImminent };
    case 'server_checked':
      return {
        ...state,
        isServerReachable: event.isReachable,
        unlockMethods:
          phase.status === 'locked' && !event.isReachable ? event.permittedMethods : [],
      };
  }
}

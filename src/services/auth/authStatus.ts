import type { Role } from '@constancia/domain';
import type { UserSession } from '../session/userSession';

export type AuthFailure =
  | 'sign_in_failed'
  | 'role_missing'
  | 'account_deactivated'
  | 'storage_failed'
  | 'biometric_failed'
  | 'biometric_locked_out';

/** All that a signed-out screen may know about the previous user. */
export interface EndedSession {
  role: Role;
  unsentCount: number;
}

export type AuthPhase =
  | { status: 'restoring' }
  | { status: 'signed_out' }
  /** `expired` follows a 401. */
  | ({ status: 'locked' | 'expired' } & EndedSession)
  | { status: 'signed_in'; session: UserSession };

export interface AuthStatus {
  phase: AuthPhase;
  pendingAttempt: 'sign_in' | 'offline_unlock' | null;
  failure: AuthFailure | null;
  isLockImminent: boolean;
  isServerReachable: boolean;
  canUnlockOffline: boolean;
}

export type AuthEvent =
  | { type: 'phase_entered'; phase: AuthPhase }
  | { type: 'attempt_started'; attempt: NonNullable<AuthStatus['pendingAttempt']> }
  | { type: 'attempt_finished'; failure: AuthFailure | null }
  | { type: 'lock_warning_changed'; isLockImminent: boolean }
  | { type: 'server_checked'; isReachable: boolean; isOfflineUnlockPermitted: boolean };

export const INITIAL_AUTH_STATUS: AuthStatus = {
  phase: { status: 'restoring' },
  pendingAttempt: null,
  failure: null,
  isLockImminent: false,
  isServerReachable: true,
  canUnlockOffline: false,
};

export function reduceAuthStatus(state: AuthStatus, event: AuthEvent): AuthStatus {
  switch (event.type) {
    case 'phase_entered':
      return { ...INITIAL_AUTH_STATUS, phase: event.phase, pendingAttempt: state.pendingAttempt };
    case 'attempt_started':
      return { ...state, pendingAttempt: event.attempt, failure: null };
    case 'attempt_finished':
      return { ...state, pendingAttempt: null, failure: event.failure };
    case 'lock_warning_changed':
      return { ...state, isLockImminent: event.isLockImminent };
    case 'server_checked':
      return {
        ...state,
        isServerReachable: event.isReachable,
        canUnlockOffline:
          state.phase.status === 'locked' && !event.isReachable && event.isOfflineUnlockPermitted,
      };
  }
}

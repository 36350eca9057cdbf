import { createContext, useContext } from 'react';

export interface AuthActions {
  /** Gets a token after an offline unlock, so that stored work can upload. */
  signIn: () => void;
  /** Unsent items stay on the phone for this user's next sign-in. */
  signOut: () => void;
  isSigningIn: boolean;
}

export const AuthContext = createContext<AuthActions | null>(null);

export function useAuthActions(): AuthActions {
  const actions = useContext(AuthContext);
  if (!actions) throw new Error('useAuthActions requires an AuthGate ancestor');
  return actions;
}

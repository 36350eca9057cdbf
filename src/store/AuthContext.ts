import { createContext, useContext } from 'react';

export interface AuthActions {
  /** Gets a token after an offline unlock, so that orders can be downloaded again. */
  signIn: () => void;
  /** Unsent items stay on the phone until the server has them. */
  signOut: () => void;
  choosePin: (pin: string) => Promise<void>;
  isSigningIn: boolean;
  isLockImminent: boolean;
}

export const AuthContext = createContext<AuthActions | null>(null);

export function useAuthActions(): AuthActions {
  const actions = useContext(AuthContext);
  if (!actions) throw new Error('useAuthActions requires an AuthGate ancestor');
  return actions;
}

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { UserSession } from '../services/session/userSession';

const UserSessionContext = createContext<UserSession | null>(null);

interface UserSessionProviderProps {
  session: UserSession;
  children: ReactNode;
}

export function UserSessionProvider({ session, children }: UserSessionProviderProps): ReactElement {
  return (
    <UserSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </UserSessionContext>
  );
}

export function useUserSession(): UserSession {
  const session = useContext(UserSessionContext);
  if (!session) throw new Error('useUserSession requires a UserSessionProvider ancestor');
  return session;
}

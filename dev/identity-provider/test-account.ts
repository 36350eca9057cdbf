import type { Role } from '@constancia/domain';

export interface TestAccount {
  /** The `sub` claim. */
  id: string;
  name: string;
  /** The only value of the `roles` claim. Null gives an account that the server refuses. */
  role: Role | null;
  /** A second line under the name, such as the user's zones. */
  description?: string;
  /** Added to the standard claims, to imitate another provider's token. */
  claims?: Record<string, unknown>;
}

import { entityIdSchema, userSchema, type Role } from '@constancia/domain';
import type { Config } from '../config';

export type Claims = Record<string, unknown>;

export interface Identity {
  userId: string;
  name: string;
  /** Null when the account has none of the configured role values. */
  role: Role | null;
}

/** `path` is a claim's exact name, which can contain dots, or else a dotted path into objects. */
export function readClaim(claims: Claims, path: string): unknown {
  return (
    claims[path] ??
    path.split('.').reduce<unknown>((value, key) => (value as Claims | null)?.[key], claims)
  );
}

function resolveRole(roleClaim: unknown, config: Config): Role | null {
  // Some providers send an object whose keys are the roles.
  const isRecord = roleClaim instanceof Object && !Array.isArray(roleClaim);
  const roleValues: unknown[] = isRecord ? Object.keys(roleClaim) : [roleClaim].flat();
  const isGranted = (value: string): boolean => roleValues.includes(value);
  if (config.OIDC_SUPERVISOR_ROLES.some(isGranted)) return 'supervisor';
  return config.OIDC_COURIER_ROLES.some(isGranted) ? 'courier' : null;
}

export function parseIdentity(claims: Claims, config: Config): Identity {
  const idClaim = readClaim(claims, config.OIDC_USER_ID_CLAIM);
  // An employee number can arrive as a JSON number.
  const userId = entityIdSchema.safeParse(Number.isSafeInteger(idClaim) ? `${idClaim}` : idClaim);
  if (!userId.success) {
    throw new Error(
      `Invalid claim for OIDC_USER_ID_CLAIM=${config.OIDC_USER_ID_CLAIM}: ${userId.error.issues[0]?.message}`,
    );
  }
  const name = userSchema.shape.name.safeParse(readClaim(claims, config.OIDC_NAME_CLAIM));
  return {
    userId: userId.data,
    name: name.data ?? userId.data,
    role: resolveRole(readClaim(claims, config.OIDC_ROLE_CLAIM), config),
  };
}

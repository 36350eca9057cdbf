import { describe, expect, it } from 'vitest';
import { parseIdentity } from './identity';

const CONFIG = {
  OIDC_USER_ID_CLAIM: 'sub',
  OIDC_NAME_CLAIM: 'name',
  OIDC_ROLE_CLAIM: 'roles',
  OIDC_COURIER_ROLES: ['courier'],
  OIDC_SUPERVISOR_ROLES: ['supervisor'],
};

describe('parseIdentity', () => {
  it.each([
    ['roles', { roles: ['staff', 'courier'] }, 'courier'],
    ['roles', { roles: 'supervisor' }, 'supervisor'],
    ['roles', { roles: ['courier', 'supervisor'] }, 'supervisor'],
    ['roles', { roles: 'former-supervisor' }, null],
    ['roles', { roles: ['Supervisor'] }, null],
    ['roles', {}, null],
    ['realm_access.roles', { realm_access: { roles: ['courier'] } }, 'courier'],
    ['realm_access.roles', { realm_access: null, roles: ['courier'] }, null],
    ['https://example.com/roles', { 'https://example.com/roles': ['courier'] }, 'courier'],
  ])('reads the claim %s of %j as role %s', (claimPath, claims, expectedRole) => {
    const config = { ...CONFIG, OIDC_ROLE_CLAIM: claimPath };
    expect(parseIdentity({ sub: 'u_1', ...claims }, config).role).toBe(expectedRole);
  });

  it('accepts a numeric id, which also names a user without a storable name', () => {
    expect(parseIdentity({ sub: 1042, name: 'A\0' }, CONFIG)).toMatchObject({
      userId: '1042',
      name: '1042',
    });
  });

  it.each([undefined, '', ['u_1'], 'two words'])('refuses the id %j', (sub) => {
    expect(() => parseIdentity({ sub }, CONFIG)).toThrow('OIDC_USER_ID_CLAIM=sub');
  });
});

import type { Account, PlanStatus, TokenPair } from '../../../src/generated/api';

const activeUser: Account = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'ana@example.com',
  displayName: 'Ana Souza',
  regionId: '4113700',
  region: 'Londrina, PR',
  geo: { lat: -23.31028, lng: -51.16278 },
  language: 'en',
  role: 'member',
  planStatus: 'active',
  planEndsAt: '2099-12-31',
  pushToken: null,
  hasCompletedOnboarding: true,
  createdAt: '2026-01-05T12:00:00Z',
};

/** A fixed user for each plan status. */
export const FIXED_USERS: Record<PlanStatus, Account> = {
  active: activeUser,
  expired: {
    ...activeUser,
    id: '00000000-0000-4000-8000-000000000002',
    email: 'expired@example.com',
    planStatus: 'expired',
    planEndsAt: '2026-06-30',
  },
  none: {
    ...activeUser,
    id: '00000000-0000-4000-8000-000000000003',
    email: 'noplan@example.com',
    planStatus: 'none',
    planEndsAt: null,
  },
};

/** Unsigned tokens: the app reads only the `sub` claim. */
export function buildTokens(account: Account): TokenPair {
  const payload = Buffer.from(JSON.stringify({ sub: account.id })).toString('base64url');
  return { accessToken: `access.${payload}.`, refreshToken: `refresh.${payload}.` };
}

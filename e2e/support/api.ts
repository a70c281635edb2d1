import { randomUUID } from 'node:crypto';
import accounts from '../../dev/accounts.json';
import { TEST_PORT } from '../../dev/scripts/server';
import { buildChildFields, buildRecordFields } from '../../dev/testing/fields';

export const API_URL = `http://127.0.0.1:${TEST_PORT}`;
export const PASSWORD = 'correct horse';

async function requestJson(method, path, body?, accessToken?) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

async function buildMember(tokens) {
  const request = (method, path, body?) => requestJson(method, path, body, tokens.accessToken);
  const { id, email } = await request('GET', '/me');
  return { id, email, tokens, request };
}

const seedMembers = new Map();

/** One of dev/accounts.json. Tests that change data use `createMember` instead. */
export function getSeedMember(key) {
  if (!seedMembers.has(key)) {
    seedMembers.set(key, requestJson('POST', '/auth/signin', accounts[key]).then(buildMember));
  }
  return seedMembers.get(key);
}

export async function setPlan(member, planStatus, planEndsAt = null) {
  const staff = await getSeedMember('staff');
  await staff.request('PUT', `/staff/members/${member.id}/plan`, { planStatus, planEndsAt });
}

/** A new account with an active plan. With `profile` null, it has not been through onboarding. */
export async function createMember(profile = {}) {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const tokens = await requestJson('POST', '/auth/signup', { ...credentials, acceptsTerms: true });
  const member = await buildMember(tokens);
  await setPlan(member, 'active');
  if (profile) {
    const defaults = {
      displayName: 'Ana Souza',
      regionId: '4113700',
      hasCompletedOnboarding: true,
    };
    await member.request('PATCH', '/me', { ...defaults, ...profile });
  }
  return member;
}

/** Signs `member` in again, as a second device does. */
export function createTokens(member) {
  return requestJson('POST', '/auth/signin', { email: member.email, password: PASSWORD });
}

export function createChild(member, overrides = {}) {
  return member.request('PUT', `/children/${randomUUID()}`, buildChildFields(overrides));
}

export function createRecord(member, child, overrides = {}) {
  return member.request('PUT', `/records/${randomUUID()}`, buildRecordFields(child.id, overrides));
}

export async function listRecords(member) {
  return (await member.request('GET', '/records?limit=100')).items;
}

import type * as english from '../en/plan';

export const plan: typeof english.plan = {};

export const planErrors: typeof english.planErrors = {};

export const plan = {};

export const planErrors = {};

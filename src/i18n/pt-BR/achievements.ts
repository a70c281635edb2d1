import type * as english from '../en/achievements';

export const achievements: typeof english.achievements = {};

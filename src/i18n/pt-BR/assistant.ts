import type * as english from '../en/assistant';

export const assistant: typeof english.assistant = {};

export const assistantErrors: typeof english.assistantErrors = {};

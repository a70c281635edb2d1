import type * as english from '../en/messages';

export const messages: typeof english.messages = {};

export const messagesErrors: typeof english.messagesErrors = {};

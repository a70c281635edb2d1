export const messages = {};

export const messagesErrors = {};

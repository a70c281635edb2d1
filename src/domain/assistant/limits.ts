export const MAX_ASSISTANT_MESSAGE_LENGTH = 2000;

/** Above the server's own limit for its model, which refunds a request that it abandons. */
export const ASSISTANT_TIMEOUT_MS = 65_000;

export const MAX_ASSISTANT_MESSAGE_LENGTH = 2000;

/** Above the server's own limit for its model, so a request is never counted and then abandoned. */
export const ASSISTANT_TIMEOUT_MS = 65_000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 60;
export const MAX_LEARNING_STYLE_LENGTH = 500;
export const MAX_INTEREST_COUNT = 10;
export const MAX_INTEREST_LENGTH = 40;
export const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Every save rewrites the whole queue, so one above this size takes no further change. */
export const MAX_QUEUE_BYTES = 1.5 * 1024 * 1024;
export const MAX_PUSH_MUTATION_COUNT = 200;

export const REQUEST_TIMEOUT_MS = 20_000;
export const TRANSFER_TIMEOUT_MS = 120_000;
export const PLAN_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
export const UNDO_TOAST_DURATION_MS = 6000;

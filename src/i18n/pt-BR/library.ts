import type * as english from '../en/library';

export const library: typeof english.library = {};

export const libraryErrors: typeof english.libraryErrors = {};

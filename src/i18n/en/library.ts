export const library = {};

export const libraryErrors = {};

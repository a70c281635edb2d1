export type LibraryParamList = { LibraryLesson: { libraryItemId: string } };

export const libraryScreens = <></>;

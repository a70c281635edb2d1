export type CommunityParamList = Record<never, never>;

export const communityScreens = <></>;

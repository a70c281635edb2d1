export type PlanParamList = { ScheduleUnit: { unitId: string } };

export const planScreens = <></>;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const PLAN_VIEWS = ['today', 'week', 'month'] as const;

interface PlanViewState {
  view: (typeof PLAN_VIEWS)[number];
  /** Null shows every child. */
  childId: string | null;
}

const initialState: PlanViewState = { view: 'today', childId: null };

export const planViewSlice = createSlice({
  name: 'planView',
  initialState,
  reducers: {
    setPlanView(state, { payload }: PayloadAction<PlanViewState['view']>) {
      state.view = payload;
    },
    setPlanChild(state, { payload }: PayloadAction<string | null>) {
      state.childId = payload;
    },
  },
});

export const { setPlanView, setPlanChild } = planViewSlice.actions;

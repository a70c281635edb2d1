import { createSlice } from '@reduxjs/toolkit';

export const planViewSlice = createSlice({ name: 'planView', initialState: {}, reducers: {} });

import { generatedApi, type TicketPage } from '../generated/api';
import { definePagedList, type Cursor } from './baseApi';

export const { useOwnTicketsInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    ownTickets: build.infiniteQuery<TicketPage, void, Cursor>(
      definePagedList('/tickets', 'support'),
    ),
  }),
});

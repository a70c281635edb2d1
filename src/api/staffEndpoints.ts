import {
  generatedApi,
  type CoordinatorApplicationPage,
  type LibraryItem,
  type ListTicketQueueApiArg,
  type QueuedDeletionRequestPage,
  type ReportedTargetPage,
  type StaffActionPage,
  type StaffMemberPage,
  type TicketPage,
} from '../generated/api';
import { definePagedList, loadAllPages, type Cursor } from './baseApi';

type TicketFilter = Pick<ListTicketQueueApiArg, 'status' | 'topic'>;

/** Staff share their data, so it is loaded afresh whenever it is shown. */
export const STAFF_QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export const {
  useTicketQueueInfiniteQuery,
  useApplicationQueueInfiniteQuery,
  useReportQueueInfiniteQuery,
  useDeletionQueueInfiniteQuery,
  useMemberSearchInfiniteQuery,
  useStaffLogInfiniteQuery,
  useLoadWholeLibraryQuery,
} = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    ticketQueue: build.infiniteQuery<TicketPage, TicketFilter, Cursor>(
      definePagedList('/staff/tickets', 'staff'),
    ),
    applicationQueue: build.infiniteQuery<CoordinatorApplicationPage, void, Cursor>(
      definePagedList('/staff/coordinator-applications', 'staff'),
    ),
    reportQueue: build.infiniteQuery<ReportedTargetPage, void, Cursor>(
      definePagedList('/staff/reports', 'staff'),
    ),
    deletionQueue: build.infiniteQuery<QueuedDeletionRequestPage, void, Cursor>(
      definePagedList('/staff/deletion-requests', 'staff'),
    ),
    memberSearch: build.infiniteQuery<StaffMemberPage, { query: string }, Cursor>(
      definePagedList('/staff/members', 'staff'),
    ),
    staffLog: build.infiniteQuery<StaffActionPage, void, Cursor>(
      definePagedList('/staff/actions', 'staff'),
    ),
    loadWholeLibrary: build.query<LibraryItem[], void>({
      queryFn: (_argument, _api, _options, sendQuery) =>
        loadAllPages<LibraryItem>('/staff/library-items', sendQuery),
    }),
  }),
});

import { baseApi as api } from "../api/baseApi";
export const addTagTypes = [
  "accounts",
  "children",
  "health",
  "plans",
  "moderation",
  "notifications",
  "media",
  "records",
  "regions",
  "sync",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getPublisherInfo: build.query<
        GetPublisherInfoApiResponse,
        GetPublisherInfoApiArg
      >({
        query: () => ({ url: `/auth/publisher` }),
        providesTags: ["accounts"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: () => ({ url: `/auth/refresh`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/signin`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      listChildren: build.query<ListChildrenApiResponse, ListChildrenApiArg>({
        query: (queryArg) => ({
          url: `/children`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["children"],
      }),
      deleteChild: build.mutation<DeleteChildApiResponse, DeleteChildApiArg>({
        query: (queryArg) => ({
          url: `/children/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["children"],
      }),
      putChild: build.mutation<PutChildApiResponse, PutChildApiArg>({
        query: (queryArg) => ({
          url: `/children/${queryArg.id}`,
          method: "PUT",
          body: queryArg.childFields,
        }),
        invalidatesTags: ["children"],
      }),
      checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>(
        {
          query: () => ({ url: `/health/live` }),
          providesTags: ["health"],
        },
      ),
      listLessons: build.query<ListLessonsApiResponse, ListLessonsApiArg>({
        query: (queryArg) => ({
          url: `/lessons`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["plans"],
      }),
      deleteLesson: build.mutation<DeleteLessonApiResponse, DeleteLessonApiArg>(
        {
          query: (queryArg) => ({
            url: `/lessons/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["plans"],
        },
      ),
      putLesson: build.mutation<PutLessonApiResponse, PutLessonApiArg>({
        query: (queryArg) => ({
          url: `/lessons/${queryArg.id}`,
          method: "PUT",
          body: queryArg.lessonFields,
        }),
        invalidatesTags: ["plans"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["accounts"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["accounts"],
      }),
      listBlockedMembers: build.query<
        ListBlockedMembersApiResponse,
        ListBlockedMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["moderation"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ["notifications"],
      }),
      setNotificationSettings: build.mutation<
        SetNotificationSettingsApiResponse,
        SetNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: "PUT",
          body: queryArg.notificationSettings,
        }),
        invalidatesTags: ["notifications"],
      }),
      getUnreadCounts: build.query<
        GetUnreadCountsApiResponse,
        GetUnreadCountsApiArg
      >({
        query: () => ({ url: `/me/unread-counts` }),
        providesTags: ["notifications"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.mediaUpload,
        }),
        invalidatesTags: ["media"],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${queryArg.path}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ["media"],
      }),
      unblockMember: build.mutation<
        UnblockMemberApiResponse,
        UnblockMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.id}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["moderation"],
      }),
      listNonSchoolPeriods: build.query<
        ListNonSchoolPeriodsApiResponse,
        ListNonSchoolPeriodsApiArg
      >({
        query: (queryArg) => ({
          url: `/non-school-periods`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["plans"],
      }),
      deleteNonSchoolPeriod: build.mutation<
        DeleteNonSchoolPeriodApiResponse,
        DeleteNonSchoolPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/non-school-periods/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["plans"],
      }),
      putNonSchoolPeriod: build.mutation<
        PutNonSchoolPeriodApiResponse,
        PutNonSchoolPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/non-school-periods/${queryArg.id}`,
          method: "PUT",
          body: queryArg.nonSchoolPeriodFields,
        }),
        invalidatesTags: ["plans"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "PUT" }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg.id}/read`,
          method: "PUT",
        }),
        invalidatesTags: ["notifications"],
      }),
      listPlanItems: build.query<ListPlanItemsApiResponse, ListPlanItemsApiArg>(
        {
          query: (queryArg) => ({
            url: `/plan-items`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["plans"],
        },
      ),
      deletePlanItem: build.mutation<
        DeletePlanItemApiResponse,
        DeletePlanItemApiArg
      >({
        query: (queryArg) => ({
          url: `/plan-items/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["plans"],
      }),
      putPlanItem: build.mutation<PutPlanItemApiResponse, PutPlanItemApiArg>({
        query: (queryArg) => ({
          url: `/plan-items/${queryArg.id}`,
          method: "PUT",
          body: queryArg.planItemFields,
        }),
        invalidatesTags: ["plans"],
      }),
      listRecords: build.query<ListRecordsApiResponse, ListRecordsApiArg>({
        query: (queryArg) => ({
          url: `/records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["records"],
      }),
      deleteRecord: build.mutation<DeleteRecordApiResponse, DeleteRecordApiArg>(
        {
          query: (queryArg) => ({
            url: `/records/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["records"],
        },
      ),
      putRecord: build.mutation<PutRecordApiResponse, PutRecordApiArg>({
        query: (queryArg) => ({
          url: `/records/${queryArg.id}`,
          method: "PUT",
          body: queryArg.learningRecordFields,
        }),
        invalidatesTags: ["records"],
      }),
      searchRegions: build.query<SearchRegionsApiResponse, SearchRegionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/regions`,
            params: {
              query: queryArg.query,
            },
          }),
          providesTags: ["regions"],
        },
      ),
      setMemberPlan: build.mutation<
        SetMemberPlanApiResponse,
        SetMemberPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/plan`,
          method: "PUT",
          body: queryArg.planUpdate,
        }),
        invalidatesTags: ["accounts"],
      }),
      pullChanges: build.query<PullChangesApiResponse, PullChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["sync"],
      }),
      pushChanges: build.mutation<PushChangesApiResponse, PushChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: "POST",
          body: queryArg.pushRequest,
        }),
        invalidatesTags: ["sync"],
      }),
      listUnits: build.query<ListUnitsApiResponse, ListUnitsApiArg>({
        query: (queryArg) => ({
          url: `/units`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["plans"],
      }),
      deleteUnit: build.mutation<DeleteUnitApiResponse, DeleteUnitApiArg>({
        query: (queryArg) => ({
          url: `/units/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["plans"],
      }),
      putUnit: build.mutation<PutUnitApiResponse, PutUnitApiArg>({
        query: (queryArg) => ({
          url: `/units/${queryArg.id}`,
          method: "PUT",
          body: queryArg.unitFields,
        }),
        invalidatesTags: ["plans"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetPublisherInfoApiResponse = /** status 200 OK */ PublisherInfo;
export type GetPublisherInfoApiArg = void;
export type RefreshTokensApiResponse = /** status 200 OK */ TokenPair;
export type RefreshTokensApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type SignInApiResponse = /** status 200 OK */ TokenPair;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignUpApiResponse = /** status 201 Created */ TokenPair;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type ListChildrenApiResponse = /** status 200 OK */ ChildPage;
export type ListChildrenApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteChildApiResponse = unknown;
export type DeleteChildApiArg = {
  id: string;
};
export type PutChildApiResponse = /** status 200 OK */ Child;
export type PutChildApiArg = {
  id: string;
  childFields: ChildFields;
};
export type CheckLivenessApiResponse = unknown;
export type CheckLivenessApiArg = void;
export type ListLessonsApiResponse = /** status 200 OK */ LessonPage;
export type ListLessonsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteLessonApiResponse = unknown;
export type DeleteLessonApiArg = {
  id: string;
};
export type PutLessonApiResponse = /** status 200 OK */ Lesson;
export type PutLessonApiArg = {
  id: string;
  lessonFields: LessonFields;
};
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type ListBlockedMembersApiResponse = /** status 200 OK */ MemberPage;
export type ListBlockedMembersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type SetNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettings;
export type SetNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type GetUnreadCountsApiResponse = /** status 200 OK */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type UploadMediaApiResponse = /** status 201 Created */ UploadedMedia;
export type UploadMediaApiArg = {
  mediaUpload: MediaUpload;
};
export type GetMediaApiResponse = /** status 200 OK */ Blob;
export type GetMediaApiArg = {
  path: string;
  size?: PhotoSize;
};
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
  id: string;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  id: string;
};
export type ListNonSchoolPeriodsApiResponse =
  /** status 200 OK */ NonSchoolPeriodPage;
export type ListNonSchoolPeriodsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteNonSchoolPeriodApiResponse = unknown;
export type DeleteNonSchoolPeriodApiArg = {
  id: string;
};
export type PutNonSchoolPeriodApiResponse =
  /** status 200 OK */ NonSchoolPeriod;
export type PutNonSchoolPeriodApiArg = {
  id: string;
  nonSchoolPeriodFields: NonSchoolPeriodFields;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type ListPlanItemsApiResponse = /** status 200 OK */ PlanItemPage;
export type ListPlanItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeletePlanItemApiResponse = unknown;
export type DeletePlanItemApiArg = {
  id: string;
};
export type PutPlanItemApiResponse = /** status 200 OK */ PlanItem;
export type PutPlanItemApiArg = {
  id: string;
  planItemFields: PlanItemFields;
};
export type ListRecordsApiResponse = /** status 200 OK */ LearningRecordPage;
export type ListRecordsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteRecordApiResponse = unknown;
export type DeleteRecordApiArg = {
  id: string;
};
export type PutRecordApiResponse = /** status 200 OK */ LearningRecord;
export type PutRecordApiArg = {
  id: string;
  learningRecordFields: LearningRecordFields;
};
export type SearchRegionsApiResponse = /** status 200 OK */ RegionPage;
export type SearchRegionsApiArg = {
  query?: string;
};
export type SetMemberPlanApiResponse = /** status 200 OK */ Account;
export type SetMemberPlanApiArg = {
  id: string;
  planUpdate: PlanUpdate;
};
export type PullChangesApiResponse = /** status 200 OK */ PullResponse;
export type PullChangesApiArg = {
  cursor?: number;
};
export type PushChangesApiResponse = /** status 200 OK */ PushResponse;
export type PushChangesApiArg = {
  pushRequest: PushRequest;
};
export type ListUnitsApiResponse = /** status 200 OK */ UnitPage;
export type ListUnitsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteUnitApiResponse = unknown;
export type DeleteUnitApiArg = {
  id: string;
};
export type PutUnitApiResponse = /** status 200 OK */ Unit;
export type PutUnitApiArg = {
  id: string;
  unitFields: UnitFields;
};
export type PublisherInfo = {
  privacyUrl: string;
  supportEmail: string;
  termsUrl: string;
};
export type ErrorResponse = {
  code: string;
  fieldErrors: {
    [key: string]: string;
  };
  message: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type SignUpRequest = {
  acceptsTerms: boolean;
  email: string;
  password: string;
};
export type Stage = "literacy" | "elementary" | "intermediate" | "composition";
export type Child = {
  archivedAt: string | null;
  birthDate: string;
  createdAt: string;
  id: string;
  interests: string[];
  learningStyle: string;
  name: string;
  stage: Stage;
  updatedAt: string;
};
export type ChildPage = {
  items: Child[];
  nextCursor: string | null;
};
export type ChildFields = {
  birthDate: string;
  interests?: string[];
  learningStyle?: string;
  name: string;
  stage: Stage;
};
export type Lesson = {
  createdAt: string;
  id: string;
  libraryItemId: string | null;
  order: number;
  title: string;
  unitId: string;
  updatedAt: string;
};
export type LessonPage = {
  items: Lesson[];
  nextCursor: string | null;
};
export type LessonFields = {
  libraryItemId?: string | null;
  order: number;
  title: string;
  unitId: string;
};
export type GeoPoint = {
  lat: number;
  lng: number;
};
export type Language = "en" | "pt-BR";
export type PlanStatus = "active" | "expired" | "none";
export type Role = "member" | "coordinator" | "staff";
export type Account = {
  createdAt: string;
  displayName: string;
  email: string;
  geo: GeoPoint | null;
  hasCompletedOnboarding: boolean;
  id: string;
  language: Language;
  planEndsAt: string | null;
  planStatus: PlanStatus;
  pushToken: string | null;
  region: string | null;
  regionId: string | null;
  role: Role;
};
export type AccountUpdate = {
  displayName?: string | null;
  hasCompletedOnboarding?: boolean | null;
  language?: Language | null;
  pushToken?: string | null;
  regionId?: string | null;
};
export type MemberSummary = {
  displayName: string;
  id: string;
  region: string | null;
  role: Role;
};
export type MemberPage = {
  items: MemberSummary[];
  nextCursor: string | null;
};
export type NotificationType =
  | "like"
  | "comment"
  | "reply"
  | "message"
  | "villa"
  | "support"
  | "achievement";
export type NotificationSettings = {
  disabledTypes: NotificationType[];
};
export type UnreadCounts = {
  messageCount: number;
  notificationCount: number;
};
export type UploadedMedia = {
  path: string;
};
export type MediaUpload = {
  file: Blob;
};
export type PhotoSize = "full" | "thumbnail";
export type NonSchoolPeriod = {
  childId: string | null;
  createdAt: string;
  endDate: string;
  id: string;
  startDate: string;
  updatedAt: string;
};
export type NonSchoolPeriodPage = {
  items: NonSchoolPeriod[];
  nextCursor: string | null;
};
export type NonSchoolPeriodFields = {
  childId?: string | null;
  endDate: string;
  startDate: string;
};
export type MemberNotification = {
  actor: MemberSummary | null;
  createdAt: string;
  data: {
    [key: string]: string;
  };
  id: string;
  read: boolean;
  targetPath: string;
  type: NotificationType;
};
export type NotificationPage = {
  items: MemberNotification[];
  nextCursor: string | null;
};
export type Step =
  "theory" | "reading" | "exercises" | "handwriting" | "writing";
export type PlanItem = {
  childId: string;
  createdAt: string;
  dueDate: string;
  id: string;
  lessonId: string;
  step: Step;
  updatedAt: string;
};
export type PlanItemPage = {
  items: PlanItem[];
  nextCursor: string | null;
};
export type PlanItemFields = {
  childId: string;
  dueDate: string;
  lessonId: string;
  step: Step;
};
export type Subject =
  "portuguese" | "math" | "science" | "history" | "geography" | "art" | "other";
export type LearningRecord = {
  body: string;
  childId: string;
  createdAt: string;
  date: string;
  id: string;
  photoPath: string | null;
  planItemId: string | null;
  subject: Subject;
  title: string;
  updatedAt: string;
};
export type LearningRecordPage = {
  items: LearningRecord[];
  nextCursor: string | null;
};
export type LearningRecordFields = {
  body: string;
  childId: string;
  date: string;
  photoPath?: string | null;
  planItemId?: string | null;
  subject: Subject;
  title: string;
};
export type Region = {
  geo: GeoPoint;
  id: string;
  name: string;
  state: string;
};
export type RegionPage = {
  items: Region[];
  nextCursor: string | null;
};
export type PlanUpdate = {
  planEndsAt?: string | null;
  planStatus: PlanStatus;
};
export type CollectionName =
  | "children"
  | "units"
  | "lessons"
  | "planItems"
  | "records"
  | "nonSchoolPeriods";
export type Deletion = {
  collection: CollectionName;
  entityId: string;
};
export type Unit = {
  childId: string;
  createdAt: string;
  id: string;
  subject: Subject;
  title: string;
  updatedAt: string;
};
export type PullResponse = {
  children: Child[];
  cursor: number;
  deletions: Deletion[];
  hasMore: boolean;
  lessons: Lesson[];
  nonSchoolPeriods: NonSchoolPeriod[];
  planItems: PlanItem[];
  records: LearningRecord[];
  syncEpoch: string;
  units: Unit[];
};
export type MutationResult = {
  code: string | null;
  fieldErrors: {
    [key: string]: string;
  };
  id: string;
  status: "applied" | "rejected";
};
export type PushResponse = {
  results: MutationResult[];
  revision: number;
  syncEpoch: string;
};
export type Operation = "upsert" | "delete";
export type Mutation = {
  collection: CollectionName;
  entityId: string;
  fields?: {
    [key: string]: unknown;
  };
  id: string;
  operation: Operation;
  updatedAt: string;
};
export type PushRequest = {
  mutations: Mutation[];
};
export type UnitPage = {
  items: Unit[];
  nextCursor: string | null;
};
export type UnitFields = {
  childId: string;
  subject: Subject;
  title: string;
};
export const {
  useGetPublisherInfoQuery,
  useRefreshTokensMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useListChildrenQuery,
  useDeleteChildMutation,
  usePutChildMutation,
  useCheckLivenessQuery,
  useListLessonsQuery,
  useDeleteLessonMutation,
  usePutLessonMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListBlockedMembersQuery,
  useGetNotificationSettingsQuery,
  useSetNotificationSettingsMutation,
  useGetUnreadCountsQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useUnblockMemberMutation,
  useBlockMemberMutation,
  useListNonSchoolPeriodsQuery,
  useDeleteNonSchoolPeriodMutation,
  usePutNonSchoolPeriodMutation,
  useListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useListPlanItemsQuery,
  useDeletePlanItemMutation,
  usePutPlanItemMutation,
  useListRecordsQuery,
  useDeleteRecordMutation,
  usePutRecordMutation,
  useSearchRegionsQuery,
  useSetMemberPlanMutation,
  usePullChangesQuery,
  usePushChangesMutation,
  useListUnitsQuery,
  useDeleteUnitMutation,
  usePutUnitMutation,
} = injectedRtkApi;

import { baseApi as api } from "../api/baseApi";
export const addTagTypes = [
  "achievements",
  "assistant",
  "accounts",
  "children",
  "community",
  "messaging",
  "villas",
  "health",
  "plans",
  "library",
  "moderation",
  "privacy",
  "notifications",
  "media",
  "records",
  "regions",
  "staff",
  "sync",
  "support",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAchievements: build.query<
        ListAchievementsApiResponse,
        ListAchievementsApiArg
      >({
        query: () => ({ url: `/achievements` }),
        providesTags: ["achievements"],
      }),
      askAssistant: build.mutation<AskAssistantApiResponse, AskAssistantApiArg>(
        {
          query: (queryArg) => ({
            url: `/assistant`,
            method: "POST",
            body: queryArg.assistantRequest,
          }),
          invalidatesTags: ["assistant"],
        },
      ),
      clearAssistantHistory: build.mutation<
        ClearAssistantHistoryApiResponse,
        ClearAssistantHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/assistant/history`,
          method: "DELETE",
          params: {
            mode: queryArg.mode,
          },
        }),
        invalidatesTags: ["assistant"],
      }),
      listAssistantHistory: build.query<
        ListAssistantHistoryApiResponse,
        ListAssistantHistoryApiArg
      >({
        query: (queryArg) => ({
          url: `/assistant/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            mode: queryArg.mode,
          },
        }),
        providesTags: ["assistant"],
      }),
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
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["community"],
      }),
      unmarkAnswerHelpful: build.mutation<
        UnmarkAnswerHelpfulApiResponse,
        UnmarkAnswerHelpfulApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${queryArg.id}/helpful`,
          method: "DELETE",
        }),
        invalidatesTags: ["community"],
      }),
      markAnswerHelpful: build.mutation<
        MarkAnswerHelpfulApiResponse,
        MarkAnswerHelpfulApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${queryArg.id}/helpful`,
          method: "PUT",
        }),
        invalidatesTags: ["community"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messaging"],
      }),
      openConversation: build.mutation<
        OpenConversationApiResponse,
        OpenConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          method: "POST",
          body: queryArg.newConversation,
        }),
        invalidatesTags: ["messaging"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({ url: `/conversations/${queryArg.id}` }),
        providesTags: ["messaging"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${queryArg.id}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            since: queryArg.since,
          },
        }),
        providesTags: ["messaging"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${queryArg.id}/read`,
          method: "PUT",
          body: queryArg.readPosition,
        }),
        invalidatesTags: ["messaging"],
      }),
      createCoordinatorApplication: build.mutation<
        CreateCoordinatorApplicationApiResponse,
        CreateCoordinatorApplicationApiArg
      >({
        query: (queryArg) => ({
          url: `/coordinator-applications`,
          method: "POST",
          body: queryArg.newCoordinatorApplication,
        }),
        invalidatesTags: ["villas"],
      }),
      listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
        query: () => ({ url: `/groups` }),
        providesTags: ["community"],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${queryArg.id}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["community"],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${queryArg.id}/membership`,
          method: "PUT",
        }),
        invalidatesTags: ["community"],
      }),
      checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>(
        {
          query: () => ({ url: `/health/live` }),
          providesTags: ["health"],
        },
      ),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["health"],
      }),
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
      listLibraryItems: build.query<
        ListLibraryItemsApiResponse,
        ListLibraryItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/library/items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["library"],
      }),
      getLessonContent: build.query<
        GetLessonContentApiResponse,
        GetLessonContentApiArg
      >({
        query: (queryArg) => ({ url: `/library/items/${queryArg.id}/content` }),
        providesTags: ["library"],
      }),
      getLessonFile: build.query<GetLessonFileApiResponse, GetLessonFileApiArg>(
        {
          query: (queryArg) => ({
            url: `/library/items/${queryArg.id}/files/${queryArg.name}`,
          }),
          providesTags: ["library"],
        },
      ),
      searchLibrary: build.query<SearchLibraryApiResponse, SearchLibraryApiArg>(
        {
          query: (queryArg) => ({
            url: `/library/search`,
            params: {
              query: queryArg.query,
            },
          }),
          providesTags: ["library"],
        },
      ),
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
      cancelDeletionRequest: build.mutation<
        CancelDeletionRequestApiResponse,
        CancelDeletionRequestApiArg
      >({
        query: () => ({ url: `/me/deletion-request`, method: "DELETE" }),
        invalidatesTags: ["privacy"],
      }),
      getDeletionRequest: build.query<
        GetDeletionRequestApiResponse,
        GetDeletionRequestApiArg
      >({
        query: () => ({ url: `/me/deletion-request` }),
        providesTags: ["privacy"],
      }),
      createDeletionRequest: build.mutation<
        CreateDeletionRequestApiResponse,
        CreateDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/me/deletion-request`,
          method: "POST",
          body: queryArg.deletionConfirmation,
        }),
        invalidatesTags: ["privacy"],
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
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["accounts"],
      }),
      getUnreadCounts: build.query<
        GetUnreadCountsApiResponse,
        GetUnreadCountsApiArg
      >({
        query: () => ({ url: `/me/unread-counts` }),
        providesTags: ["notifications"],
      }),
      getOwnVillas: build.query<GetOwnVillasApiResponse, GetOwnVillasApiArg>({
        query: () => ({ url: `/me/villas` }),
        providesTags: ["villas"],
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
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.id}` }),
        providesTags: ["community"],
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
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            groupId: queryArg.groupId,
            authorId: queryArg.authorId,
            query: queryArg.query,
          },
        }),
        providesTags: ["community"],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: "POST",
          body: queryArg.newPost,
        }),
        invalidatesTags: ["community"],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["community"],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: (queryArg) => ({ url: `/posts/${queryArg.id}` }),
        providesTags: ["community"],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/posts/${queryArg.id}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["community"],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/posts/${queryArg.id}/comments`,
          method: "POST",
          body: queryArg.newComment,
        }),
        invalidatesTags: ["community"],
      }),
      unlikePost: build.mutation<UnlikePostApiResponse, UnlikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${queryArg.id}/like`,
          method: "DELETE",
        }),
        invalidatesTags: ["community"],
      }),
      likePost: build.mutation<LikePostApiResponse, LikePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${queryArg.id}/like`,
          method: "PUT",
        }),
        invalidatesTags: ["community"],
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
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.newReport,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      listStaffActions: build.query<
        ListStaffActionsApiResponse,
        ListStaffActionsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/actions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      listCoordinatorApplications: build.query<
        ListCoordinatorApplicationsApiResponse,
        ListCoordinatorApplicationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/coordinator-applications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      approveCoordinatorApplication: build.mutation<
        ApproveCoordinatorApplicationApiResponse,
        ApproveCoordinatorApplicationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/coordinator-applications/${queryArg.id}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      rejectCoordinatorApplication: build.mutation<
        RejectCoordinatorApplicationApiResponse,
        RejectCoordinatorApplicationApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/coordinator-applications/${queryArg.id}/reject`,
          method: "POST",
          body: queryArg.applicationRejection,
        }),
        invalidatesTags: ["staff"],
      }),
      listDeletionQueue: build.query<
        ListDeletionQueueApiResponse,
        ListDeletionQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/deletion-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      completeDeletionRequest: build.mutation<
        CompleteDeletionRequestApiResponse,
        CompleteDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/deletion-requests/${queryArg.id}/complete`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      listAllLibraryItems: build.query<
        ListAllLibraryItemsApiResponse,
        ListAllLibraryItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/library-items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      searchMembers: build.query<SearchMembersApiResponse, SearchMembersApiArg>(
        {
          query: (queryArg) => ({
            url: `/staff/members`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              query: queryArg.query,
            },
          }),
          providesTags: ["staff"],
        },
      ),
      getStaffMember: build.query<
        GetStaffMemberApiResponse,
        GetStaffMemberApiArg
      >({
        query: (queryArg) => ({ url: `/staff/members/${queryArg.id}` }),
        providesTags: ["staff"],
      }),
      getMemberEntitlements: build.query<
        GetMemberEntitlementsApiResponse,
        GetMemberEntitlementsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/entitlements`,
        }),
        providesTags: ["staff"],
      }),
      setMemberEntitlements: build.mutation<
        SetMemberEntitlementsApiResponse,
        SetMemberEntitlementsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/entitlements`,
          method: "PUT",
          body: queryArg.entitlementUpdate,
        }),
        invalidatesTags: ["staff"],
      }),
      setMemberPlan: build.mutation<
        SetMemberPlanApiResponse,
        SetMemberPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/plan`,
          method: "PUT",
          body: queryArg.planUpdate,
        }),
        invalidatesTags: ["staff"],
      }),
      reinstateMember: build.mutation<
        ReinstateMemberApiResponse,
        ReinstateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/suspension`,
          method: "DELETE",
        }),
        invalidatesTags: ["staff"],
      }),
      suspendMember: build.mutation<
        SuspendMemberApiResponse,
        SuspendMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/members/${queryArg.id}/suspension`,
          method: "PUT",
        }),
        invalidatesTags: ["staff"],
      }),
      getQueueCounts: build.query<
        GetQueueCountsApiResponse,
        GetQueueCountsApiArg
      >({
        query: () => ({ url: `/staff/queue-counts` }),
        providesTags: ["staff"],
      }),
      listReportedTargets: build.query<
        ListReportedTargetsApiResponse,
        ListReportedTargetsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      removeReportedTarget: build.mutation<
        RemoveReportedTargetApiResponse,
        RemoveReportedTargetApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reports/${queryArg.targetType}/${queryArg.id}/remove`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      restoreReportedTarget: build.mutation<
        RestoreReportedTargetApiResponse,
        RestoreReportedTargetApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/reports/${queryArg.targetType}/${queryArg.id}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      listTicketQueue: build.query<
        ListTicketQueueApiResponse,
        ListTicketQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            topic: queryArg.topic,
          },
        }),
        providesTags: ["staff"],
      }),
      getMemberTicket: build.query<
        GetMemberTicketApiResponse,
        GetMemberTicketApiArg
      >({
        query: (queryArg) => ({ url: `/staff/tickets/${queryArg.id}` }),
        providesTags: ["staff"],
      }),
      closeMemberTicket: build.mutation<
        CloseMemberTicketApiResponse,
        CloseMemberTicketApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/tickets/${queryArg.id}/close`,
          method: "POST",
        }),
        invalidatesTags: ["staff"],
      }),
      replyToMemberTicket: build.mutation<
        ReplyToMemberTicketApiResponse,
        ReplyToMemberTicketApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/tickets/${queryArg.id}/messages`,
          method: "POST",
          body: queryArg.staffTicketReply,
        }),
        invalidatesTags: ["staff"],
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
      listTickets: build.query<ListTicketsApiResponse, ListTicketsApiArg>({
        query: (queryArg) => ({
          url: `/tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["support"],
      }),
      createTicket: build.mutation<CreateTicketApiResponse, CreateTicketApiArg>(
        {
          query: (queryArg) => ({
            url: `/tickets`,
            method: "POST",
            body: queryArg.newTicket,
          }),
          invalidatesTags: ["support"],
        },
      ),
      getTicket: build.query<GetTicketApiResponse, GetTicketApiArg>({
        query: (queryArg) => ({ url: `/tickets/${queryArg.id}` }),
        providesTags: ["support"],
      }),
      closeTicket: build.mutation<CloseTicketApiResponse, CloseTicketApiArg>({
        query: (queryArg) => ({
          url: `/tickets/${queryArg.id}/close`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      addTicketMessage: build.mutation<
        AddTicketMessageApiResponse,
        AddTicketMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/tickets/${queryArg.id}/messages`,
          method: "POST",
          body: queryArg.newTicketMessage,
        }),
        invalidatesTags: ["support"],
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
      searchVillas: build.query<SearchVillasApiResponse, SearchVillasApiArg>({
        query: (queryArg) => ({
          url: `/villas`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius: queryArg.radius,
          },
        }),
        providesTags: ["villas"],
      }),
      getVilla: build.query<GetVillaApiResponse, GetVillaApiArg>({
        query: (queryArg) => ({ url: `/villas/${queryArg.id}` }),
        providesTags: ["villas"],
      }),
      updateVilla: build.mutation<UpdateVillaApiResponse, UpdateVillaApiArg>({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}`,
          method: "PUT",
          body: queryArg.villaUpdate,
        }),
        invalidatesTags: ["villas"],
      }),
      closeVilla: build.mutation<CloseVillaApiResponse, CloseVillaApiArg>({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/close`,
          method: "POST",
        }),
        invalidatesTags: ["villas"],
      }),
      withdrawJoinRequest: build.mutation<
        WithdrawJoinRequestApiResponse,
        WithdrawJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/join-requests`,
          method: "DELETE",
        }),
        invalidatesTags: ["villas"],
      }),
      listJoinRequests: build.query<
        ListJoinRequestsApiResponse,
        ListJoinRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/join-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["villas"],
      }),
      createJoinRequest: build.mutation<
        CreateJoinRequestApiResponse,
        CreateJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/join-requests`,
          method: "POST",
          body: queryArg.newJoinRequest,
        }),
        invalidatesTags: ["villas"],
      }),
      approveJoinRequest: build.mutation<
        ApproveJoinRequestApiResponse,
        ApproveJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/join-requests/${queryArg.itemId}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["villas"],
      }),
      declineJoinRequest: build.mutation<
        DeclineJoinRequestApiResponse,
        DeclineJoinRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/join-requests/${queryArg.itemId}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["villas"],
      }),
      cancelMeeting: build.mutation<
        CancelMeetingApiResponse,
        CancelMeetingApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/meetings/${queryArg.itemId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["villas"],
      }),
      putMeeting: build.mutation<PutMeetingApiResponse, PutMeetingApiArg>({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/meetings/${queryArg.itemId}`,
          method: "PUT",
          body: queryArg.meetingFields,
        }),
        invalidatesTags: ["villas"],
      }),
      removeVillaMember: build.mutation<
        RemoveVillaMemberApiResponse,
        RemoveVillaMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/villas/${queryArg.id}/members/${queryArg.itemId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["villas"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAchievementsApiResponse = /** status 200 OK */ AchievementPage;
export type ListAchievementsApiArg = void;
export type AskAssistantApiResponse = /** status 200 OK */ AssistantReply;
export type AskAssistantApiArg = {
  assistantRequest: AssistantRequest;
};
export type ClearAssistantHistoryApiResponse = unknown;
export type ClearAssistantHistoryApiArg = {
  mode: AssistantMode;
};
export type ListAssistantHistoryApiResponse =
  /** status 200 OK */ AssistantHistoryPage;
export type ListAssistantHistoryApiArg = {
  cursor?: string | null;
  limit?: number;
  mode?: AssistantMode | null;
};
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
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type UnmarkAnswerHelpfulApiResponse = unknown;
export type UnmarkAnswerHelpfulApiArg = {
  id: string;
};
export type MarkAnswerHelpfulApiResponse = unknown;
export type MarkAnswerHelpfulApiArg = {
  id: string;
};
export type ListConversationsApiResponse =
  /** status 200 OK */ ConversationPage;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type OpenConversationApiResponse = /** status 200 OK */ Conversation;
export type OpenConversationApiArg = {
  newConversation: NewConversation;
};
export type GetConversationApiResponse = /** status 200 OK */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
  since?: string | null;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  id: string;
  readPosition: ReadPosition;
};
export type CreateCoordinatorApplicationApiResponse =
  /** status 201 Created */ CoordinatorApplication;
export type CreateCoordinatorApplicationApiArg = {
  newCoordinatorApplication: NewCoordinatorApplication;
};
export type ListGroupsApiResponse = /** status 200 OK */ GroupPage;
export type ListGroupsApiArg = void;
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  id: string;
};
export type JoinGroupApiResponse = unknown;
export type JoinGroupApiArg = {
  id: string;
};
export type CheckLivenessApiResponse = unknown;
export type CheckLivenessApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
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
export type ListLibraryItemsApiResponse = /** status 200 OK */ LibraryItemPage;
export type ListLibraryItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetLessonContentApiResponse = /** status 200 OK */ LessonContent;
export type GetLessonContentApiArg = {
  id: string;
};
export type GetLessonFileApiResponse = /** status 200 OK */ Blob;
export type GetLessonFileApiArg = {
  id: string;
  name: string;
};
export type SearchLibraryApiResponse = /** status 200 OK */ LibraryMatchPage;
export type SearchLibraryApiArg = {
  query: string;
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
export type CancelDeletionRequestApiResponse = unknown;
export type CancelDeletionRequestApiArg = void;
export type GetDeletionRequestApiResponse =
  /** status 200 OK */ OwnDeletionRequest;
export type GetDeletionRequestApiArg = void;
export type CreateDeletionRequestApiResponse =
  /** status 201 Created */ DeletionRequest;
export type CreateDeletionRequestApiArg = {
  deletionConfirmation: DeletionConfirmation;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type SetNotificationSettingsApiResponse =
  /** status 200 OK */ NotificationSettings;
export type SetNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetUnreadCountsApiResponse = /** status 200 OK */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type GetOwnVillasApiResponse = /** status 200 OK */ OwnVillas;
export type GetOwnVillasApiArg = void;
export type UploadMediaApiResponse = /** status 201 Created */ UploadedMedia;
export type UploadMediaApiArg = {
  mediaUpload: MediaUpload;
};
export type GetMediaApiResponse = /** status 200 OK */ Blob;
export type GetMediaApiArg = {
  path: string;
  size?: PhotoSize;
};
export type GetMemberApiResponse = /** status 200 OK */ MemberSummary;
export type GetMemberApiArg = {
  id: string;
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
export type ListPostsApiResponse = /** status 200 OK */ PostPage;
export type ListPostsApiArg = {
  cursor?: string | null;
  limit?: number;
  groupId?: string | null;
  authorId?: string | null;
  query?: string;
};
export type CreatePostApiResponse = /** status 201 Created */ Post;
export type CreatePostApiArg = {
  newPost: NewPost;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  id: string;
};
export type GetPostApiResponse = /** status 200 OK */ Post;
export type GetPostApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 OK */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse = /** status 201 Created */ PostComment;
export type CreateCommentApiArg = {
  id: string;
  newComment: NewComment;
};
export type UnlikePostApiResponse = unknown;
export type UnlikePostApiArg = {
  id: string;
};
export type LikePostApiResponse = unknown;
export type LikePostApiArg = {
  id: string;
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
export type CreateReportApiResponse = /** status 201 Created */ ReportReceipt;
export type CreateReportApiArg = {
  newReport: NewReport;
};
export type ListStaffActionsApiResponse = /** status 200 OK */ StaffActionPage;
export type ListStaffActionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListCoordinatorApplicationsApiResponse =
  /** status 200 OK */ CoordinatorApplicationPage;
export type ListCoordinatorApplicationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveCoordinatorApplicationApiResponse =
  /** status 200 OK */ VillaDetail;
export type ApproveCoordinatorApplicationApiArg = {
  id: string;
};
export type RejectCoordinatorApplicationApiResponse = unknown;
export type RejectCoordinatorApplicationApiArg = {
  id: string;
  applicationRejection: ApplicationRejection;
};
export type ListDeletionQueueApiResponse =
  /** status 200 OK */ QueuedDeletionRequestPage;
export type ListDeletionQueueApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CompleteDeletionRequestApiResponse = unknown;
export type CompleteDeletionRequestApiArg = {
  id: string;
};
export type ListAllLibraryItemsApiResponse =
  /** status 200 OK */ LibraryItemPage;
export type ListAllLibraryItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SearchMembersApiResponse = /** status 200 OK */ StaffMemberPage;
export type SearchMembersApiArg = {
  cursor?: string | null;
  limit?: number;
  query?: string;
};
export type GetStaffMemberApiResponse = /** status 200 OK */ StaffMember;
export type GetStaffMemberApiArg = {
  id: string;
};
export type GetMemberEntitlementsApiResponse =
  /** status 200 OK */ MemberEntitlements;
export type GetMemberEntitlementsApiArg = {
  id: string;
};
export type SetMemberEntitlementsApiResponse =
  /** status 200 OK */ MemberEntitlements;
export type SetMemberEntitlementsApiArg = {
  id: string;
  entitlementUpdate: EntitlementUpdate;
};
export type SetMemberPlanApiResponse = /** status 200 OK */ StaffMember;
export type SetMemberPlanApiArg = {
  id: string;
  planUpdate: PlanUpdate;
};
export type ReinstateMemberApiResponse = unknown;
export type ReinstateMemberApiArg = {
  id: string;
};
export type SuspendMemberApiResponse = unknown;
export type SuspendMemberApiArg = {
  id: string;
};
export type GetQueueCountsApiResponse = /** status 200 OK */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListReportedTargetsApiResponse =
  /** status 200 OK */ ReportedTargetPage;
export type ListReportedTargetsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RemoveReportedTargetApiResponse = unknown;
export type RemoveReportedTargetApiArg = {
  id: string;
  targetType: ReportTargetType;
};
export type RestoreReportedTargetApiResponse = unknown;
export type RestoreReportedTargetApiArg = {
  id: string;
  targetType: ReportTargetType;
};
export type ListTicketQueueApiResponse = /** status 200 OK */ TicketPage;
export type ListTicketQueueApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: TicketStatus;
  topic?: TicketTopic | null;
};
export type GetMemberTicketApiResponse = /** status 200 OK */ TicketDetail;
export type GetMemberTicketApiArg = {
  id: string;
};
export type CloseMemberTicketApiResponse = unknown;
export type CloseMemberTicketApiArg = {
  id: string;
};
export type ReplyToMemberTicketApiResponse = unknown;
export type ReplyToMemberTicketApiArg = {
  id: string;
  staffTicketReply: StaffTicketReply;
};
export type PullChangesApiResponse = /** status 200 OK */ PullResponse;
export type PullChangesApiArg = {
  cursor?: number;
};
export type PushChangesApiResponse = /** status 200 OK */ PushResponse;
export type PushChangesApiArg = {
  pushRequest: PushRequest;
};
export type ListTicketsApiResponse = /** status 200 OK */ TicketPage;
export type ListTicketsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateTicketApiResponse = /** status 201 Created */ TicketDetail;
export type CreateTicketApiArg = {
  newTicket: NewTicket;
};
export type GetTicketApiResponse = /** status 200 OK */ TicketDetail;
export type GetTicketApiArg = {
  id: string;
};
export type CloseTicketApiResponse = unknown;
export type CloseTicketApiArg = {
  id: string;
};
export type AddTicketMessageApiResponse = unknown;
export type AddTicketMessageApiArg = {
  id: string;
  newTicketMessage: NewTicketMessage;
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
export type SearchVillasApiResponse = /** status 200 OK */ VillaSearchPage;
export type SearchVillasApiArg = {
  cursor?: string | null;
  limit?: number;
  lat?: number | null;
  lng?: number | null;
  radius?: number;
};
export type GetVillaApiResponse = /** status 200 OK */ VillaDetail;
export type GetVillaApiArg = {
  id: string;
};
export type UpdateVillaApiResponse = unknown;
export type UpdateVillaApiArg = {
  id: string;
  villaUpdate: VillaUpdate;
};
export type CloseVillaApiResponse = unknown;
export type CloseVillaApiArg = {
  id: string;
};
export type WithdrawJoinRequestApiResponse = unknown;
export type WithdrawJoinRequestApiArg = {
  id: string;
};
export type ListJoinRequestsApiResponse = /** status 200 OK */ JoinRequestPage;
export type ListJoinRequestsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateJoinRequestApiResponse =
  /** status 201 Created */ JoinRequest;
export type CreateJoinRequestApiArg = {
  id: string;
  newJoinRequest: NewJoinRequest;
};
export type ApproveJoinRequestApiResponse = unknown;
export type ApproveJoinRequestApiArg = {
  id: string;
  itemId: string;
};
export type DeclineJoinRequestApiResponse = unknown;
export type DeclineJoinRequestApiArg = {
  id: string;
  itemId: string;
};
export type CancelMeetingApiResponse = unknown;
export type CancelMeetingApiArg = {
  id: string;
  itemId: string;
};
export type PutMeetingApiResponse = unknown;
export type PutMeetingApiArg = {
  id: string;
  itemId: string;
  meetingFields: MeetingFields;
};
export type RemoveVillaMemberApiResponse = unknown;
export type RemoveVillaMemberApiArg = {
  id: string;
  itemId: string;
};
export type AchievementKey =
  | "first_record"
  | "records_10"
  | "records_100"
  | "streak_7"
  | "plan_week_done"
  | "first_post";
export type Achievement = {
  key: AchievementKey;
  progress: number;
  target: number;
  unlockedAt: string | null;
};
export type AchievementPage = {
  items: Achievement[];
  nextCursor: string | null;
};
export type ErrorResponse = {
  code: string;
  fieldErrors: {
    [key: string]: string;
  };
  message: string;
};
export type Stage = "literacy" | "elementary" | "intermediate" | "composition";
export type Subject =
  "portuguese" | "math" | "science" | "history" | "geography" | "art" | "other";
export type Citation = {
  lessonTitle: string;
  libraryItemId: string;
  module: string;
  stage: Stage;
  subject: Subject;
};
export type AssistantDraft = {
  body: string;
  subject: Subject;
  title: string;
};
export type AssistantMode = "record" | "question";
export type AssistantReply = {
  citations: Citation[];
  createdAt: string;
  draft: AssistantDraft | null;
  /** The id of the stored reply. */
  messageId: string;
  mode: AssistantMode;
  remainingRequestCount: number;
  requestId: string;
  requestText: string;
  text: string;
};
export type AssistantRequest = {
  /** Repeat it to retry without being counted. */
  id?: string | null;
  mode: AssistantMode;
  text: string;
};
export type AssistantExchange = {
  citations: Citation[];
  createdAt: string;
  draft: AssistantDraft | null;
  /** The id of the stored reply. */
  messageId: string;
  mode: AssistantMode;
  requestId: string;
  requestText: string;
  text: string;
};
export type AssistantHistoryPage = {
  items: AssistantExchange[];
  nextCursor: string | null;
  remainingRequestCount: number;
};
export type PublisherInfo = {
  privacyUrl: string;
  supportEmail: string;
  termsUrl: string;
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
export type Message = {
  conversationId: string;
  id: string;
  senderId: string;
  sentAt: string;
  text: string;
};
export type Role = "member" | "coordinator" | "staff";
export type MemberSummary = {
  displayName: string;
  id: string;
  region: string | null;
  role: Role;
};
export type Conversation = {
  id: string;
  lastMessage: Message | null;
  member: MemberSummary;
  unreadCount: number;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
};
export type NewConversation = {
  memberId: string;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type ReadPosition = {
  sentAt: string;
};
export type ApplicationStatus = "pending" | "approved" | "rejected";
export type CoordinatorApplication = {
  applicant: MemberSummary;
  createdAt: string;
  description: string;
  experience: string;
  id: string;
  proposedName: string;
  region: string | null;
  regionId: string;
  rejectionReason: string | null;
  status: ApplicationStatus;
};
export type NewCoordinatorApplication = {
  description: string;
  experience: string;
  proposedName: string;
  regionId: string;
};
export type LocalizedText = {
  en: string;
  "pt-BR": string;
};
export type GroupTopic =
  "literacy" | "between_books" | "grammar" | "projects" | "home_method";
export type Group = {
  description: LocalizedText;
  id: string;
  isMember: boolean;
  memberCount: number;
  name: LocalizedText;
  topic: GroupTopic;
};
export type GroupPage = {
  items: Group[];
  nextCursor: string | null;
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
export type Language = "en" | "pt-BR";
export type LibraryItem = {
  contentPath: string;
  id: string;
  language: Language;
  lessonTitle: string;
  module: string;
  order: number;
  stage: Stage;
  subject: Subject;
  version: string;
};
export type LibraryItemPage = {
  items: LibraryItem[];
  nextCursor: string | null;
};
export type LessonFileKind = "image" | "attachment";
export type LessonFile = {
  aspectRatio: number | null;
  byteCount: number;
  kind: LessonFileKind;
  mediaType: string;
  /** Unique to the file's content. */
  name: string;
  /** The destination as written in the lesson's Markdown. */
  reference: string;
  title: string;
};
export type LessonContent = {
  files: LessonFile[];
  item: LibraryItem;
  markdown: string;
};
export type LibraryMatch = {
  excerpt: string;
  item: LibraryItem;
};
export type LibraryMatchPage = {
  items: LibraryMatch[];
  nextCursor: string | null;
};
export type GeoPoint = {
  lat: number;
  lng: number;
};
export type PlanStatus = "active" | "expired" | "none";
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
export type MemberPage = {
  items: MemberSummary[];
  nextCursor: string | null;
};
export type DeletionStatus = "pending" | "done";
export type DeletionRequest = {
  dueAt: string;
  id: string;
  requestedAt: string;
  status: DeletionStatus;
};
export type OwnDeletionRequest = {
  request: DeletionRequest | null;
};
export type DeletionConfirmation = {
  confirmation: string;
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
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type UnreadCounts = {
  messageCount: number;
  notificationCount: number;
};
export type VillaRelation =
  "none" | "pending" | "declined" | "member" | "coordinator";
export type Villa = {
  areaRadiusKm: number;
  distanceKm: number | null;
  geo: GeoPoint;
  id: string;
  memberCount: number;
  name: string;
  nextMeetingAt: string | null;
  region: string | null;
  relation: VillaRelation;
};
export type OwnVillas = {
  application: CoordinatorApplication | null;
  items: Villa[];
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
export type Post = {
  author: MemberSummary;
  commentCount: number;
  createdAt: string;
  groupId: string | null;
  helpfulCommentId: string | null;
  id: string;
  isHidden: boolean;
  isLiked: boolean;
  likeCount: number;
  photoPath: string | null;
  text: string;
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type NewPost = {
  groupId?: string | null;
  id: string;
  photoPath?: string | null;
  text: string;
};
export type PostComment = {
  author: MemberSummary;
  createdAt: string;
  id: string;
  isHelpful: boolean;
  postId: string;
  text: string;
};
export type CommentPage = {
  items: PostComment[];
  nextCursor: string | null;
};
export type NewComment = {
  id: string;
  text: string;
};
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
export type ReportStatus = "open" | "resolved";
export type ReportReceipt = {
  id: string;
  status: ReportStatus;
};
export type ReportTargetType =
  "post" | "comment" | "message" | "assistant_message";
export type NewReport = {
  reason: string;
  targetId: string;
  targetType: ReportTargetType;
};
export type StaffAction = {
  action: string;
  createdAt: string;
  id: string;
  staffEmail: string | null;
  targetEmail: string | null;
  targetId: string | null;
};
export type StaffActionPage = {
  items: StaffAction[];
  nextCursor: string | null;
};
export type CoordinatorApplicationPage = {
  items: CoordinatorApplication[];
  nextCursor: string | null;
};
export type MeetingDetails = {
  address: string;
  notes: string;
  title: string;
};
export type Meeting = {
  details: MeetingDetails | null;
  id: string;
  startsAt: string;
};
export type VillaStatus = "active" | "closed";
export type VillaDetail = {
  areaRadiusKm: number;
  coordinator: MemberSummary;
  description: string;
  distanceKm: number | null;
  geo: GeoPoint;
  id: string;
  meetings: Meeting[];
  memberCount: number;
  members: MemberSummary[] | null;
  name: string;
  nextMeetingAt: string | null;
  region: string | null;
  regionId: string;
  relation: VillaRelation;
  status: VillaStatus;
};
export type ApplicationRejection = {
  reason: string;
};
export type StaffMember = {
  createdAt: string;
  displayName: string;
  email: string;
  id: string;
  isSuspended: boolean;
  planEndsAt: string | null;
  planStatus: PlanStatus;
  region: string | null;
  role: Role;
};
export type QueuedDeletionRequest = {
  dueAt: string;
  id: string;
  member: StaffMember;
  requestedAt: string;
  status: DeletionStatus;
};
export type QueuedDeletionRequestPage = {
  items: QueuedDeletionRequest[];
  nextCursor: string | null;
};
export type StaffMemberPage = {
  items: StaffMember[];
  nextCursor: string | null;
};
export type MemberEntitlements = {
  libraryItemIds: string[];
  userId: string;
};
export type EntitlementUpdate = {
  libraryItemIds: string[];
};
export type PlanUpdate = {
  planEndsAt?: string | null;
  planStatus: PlanStatus;
};
export type QueueCounts = {
  applications: number;
  deletions: number;
  reports: number;
  tickets: number;
};
export type ReportedTarget = {
  author: StaffMember | null;
  firstReportedAt: string;
  isHidden: boolean;
  photoPath: string | null;
  reasons: string[];
  targetId: string;
  targetType: ReportTargetType;
  text: string;
};
export type ReportedTargetPage = {
  items: ReportedTarget[];
  nextCursor: string | null;
};
export type TicketStatus = "open" | "answered" | "closed";
export type TicketTopic =
  "account" | "plan" | "materials" | "app_problem" | "other";
export type Ticket = {
  appVersion: string;
  createdAt: string;
  excerpt: string;
  id: string;
  member: MemberSummary;
  status: TicketStatus;
  topic: TicketTopic;
  unsentChangeCount: number;
};
export type TicketPage = {
  items: Ticket[];
  nextCursor: string | null;
};
export type TicketSender = "user" | "staff";
export type TicketMessage = {
  at: string;
  from: TicketSender;
  id: string;
  text: string;
};
export type TicketDetail = {
  appVersion: string;
  createdAt: string;
  excerpt: string;
  id: string;
  member: MemberSummary;
  messages: TicketMessage[];
  status: TicketStatus;
  topic: TicketTopic;
  unsentChangeCount: number;
};
export type StaffTicketReply = {
  id: string;
  /** The latest message that the author read. A later one answers 409. */
  lastMessageId?: string | null;
  text: string;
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
export type NewTicket = {
  appVersion: string;
  id: string;
  text: string;
  topic: TicketTopic;
  unsentChangeCount: number;
};
export type NewTicketMessage = {
  id: string;
  text: string;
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
export type VillaSearchPage = {
  center: GeoPoint;
  items: Villa[];
  nextCursor: string | null;
};
export type AreaCenter = {
  lat: number;
  lng: number;
};
export type VillaUpdate = {
  areaRadiusKm: number;
  description: string;
  geo: AreaCenter;
  name: string;
  regionId: string;
};
export type JoinRequestStatus = "pending" | "approved" | "declined";
export type JoinRequest = {
  createdAt: string;
  id: string;
  introduction: string;
  member: MemberSummary;
  status: JoinRequestStatus;
};
export type JoinRequestPage = {
  items: JoinRequest[];
  nextCursor: string | null;
};
export type NewJoinRequest = {
  introduction?: string;
};
export type MeetingFields = {
  address: string;
  notes?: string;
  startsAt: string;
  title: string;
};
export const {
  useListAchievementsQuery,
  useAskAssistantMutation,
  useClearAssistantHistoryMutation,
  useListAssistantHistoryQuery,
  useGetPublisherInfoQuery,
  useRefreshTokensMutation,
  useRequestPasswordResetMutation,
  useSignInMutation,
  useSignOutMutation,
  useSignUpMutation,
  useListChildrenQuery,
  useDeleteChildMutation,
  usePutChildMutation,
  useDeleteCommentMutation,
  useUnmarkAnswerHelpfulMutation,
  useMarkAnswerHelpfulMutation,
  useListConversationsQuery,
  useOpenConversationMutation,
  useGetConversationQuery,
  useListMessagesQuery,
  useMarkConversationReadMutation,
  useCreateCoordinatorApplicationMutation,
  useListGroupsQuery,
  useLeaveGroupMutation,
  useJoinGroupMutation,
  useCheckLivenessQuery,
  useCheckReadinessQuery,
  useListLessonsQuery,
  useDeleteLessonMutation,
  usePutLessonMutation,
  useListLibraryItemsQuery,
  useGetLessonContentQuery,
  useGetLessonFileQuery,
  useSearchLibraryQuery,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListBlockedMembersQuery,
  useCancelDeletionRequestMutation,
  useGetDeletionRequestQuery,
  useCreateDeletionRequestMutation,
  useGetNotificationSettingsQuery,
  useSetNotificationSettingsMutation,
  useChangePasswordMutation,
  useGetUnreadCountsQuery,
  useGetOwnVillasQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useGetMemberQuery,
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
  useListPostsQuery,
  useCreatePostMutation,
  useDeletePostMutation,
  useGetPostQuery,
  useListCommentsQuery,
  useCreateCommentMutation,
  useUnlikePostMutation,
  useLikePostMutation,
  useListRecordsQuery,
  useDeleteRecordMutation,
  usePutRecordMutation,
  useSearchRegionsQuery,
  useCreateReportMutation,
  useListStaffActionsQuery,
  useListCoordinatorApplicationsQuery,
  useApproveCoordinatorApplicationMutation,
  useRejectCoordinatorApplicationMutation,
  useListDeletionQueueQuery,
  useCompleteDeletionRequestMutation,
  useListAllLibraryItemsQuery,
  useSearchMembersQuery,
  useGetStaffMemberQuery,
  useGetMemberEntitlementsQuery,
  useSetMemberEntitlementsMutation,
  useSetMemberPlanMutation,
  useReinstateMemberMutation,
  useSuspendMemberMutation,
  useGetQueueCountsQuery,
  useListReportedTargetsQuery,
  useRemoveReportedTargetMutation,
  useRestoreReportedTargetMutation,
  useListTicketQueueQuery,
  useGetMemberTicketQuery,
  useCloseMemberTicketMutation,
  useReplyToMemberTicketMutation,
  usePullChangesQuery,
  usePushChangesMutation,
  useListTicketsQuery,
  useCreateTicketMutation,
  useGetTicketQuery,
  useCloseTicketMutation,
  useAddTicketMessageMutation,
  useListUnitsQuery,
  useDeleteUnitMutation,
  usePutUnitMutation,
  useSearchVillasQuery,
  useGetVillaQuery,
  useUpdateVillaMutation,
  useCloseVillaMutation,
  useWithdrawJoinRequestMutation,
  useListJoinRequestsQuery,
  useCreateJoinRequestMutation,
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  useCancelMeetingMutation,
  usePutMeetingMutation,
  useRemoveVillaMemberMutation,
} = injectedRtkApi;

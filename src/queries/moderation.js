import {api} from './api.js';
import {NEVER_KEPT, pages, read, wholeList, write} from './endpoints.js';

export const {
  useReportQueueInfiniteQuery,
  useReportCaseQuery,
  useDecideCaseMutation,
  useSuspensionsInfiniteQuery,
  useLiftSuspensionMutation,
  useApplicantsInfiniteQuery,
  useApplicantQuery,
  useJudgeApplicantMutation,
  useTicketsInfiniteQuery,
  useReplyToTicketMutation,
  useModerationLogInfiniteQuery,
  useCampaignsQuery,
  useCatalogueInfiniteQuery,
  useCatalogueStyleQuery,
  useAddStyleMutation,
  useEditStyleMutation,
  useRetireStyleMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    reportQueue: build.infiniteQuery(
      pages('/moderation/reports', 'Moderation'),
    ),
    reportCase: build.query({
      ...read('/moderation/reports/:targetType/:targetId', 'Moderation'),
      ...NEVER_KEPT,
    }),
    decideCase: build.mutation(
      write(
        'POST /moderation/reports/:targetType/:targetId/decision',
        'Moderation',
      ),
    ),
    suspensions: build.infiniteQuery(
      pages('/moderation/suspensions', 'Moderation'),
    ),
    liftSuspension: build.mutation(
      write('POST /moderation/suspensions/:id/lift', 'Moderation'),
    ),
    applicants: build.infiniteQuery(
      pages('/moderation/designers', 'Moderation'),
    ),
    applicant: build.query({
      ...read('/moderation/designers/:id', 'Moderation'),
      ...NEVER_KEPT,
    }),
    judgeApplicant: build.mutation(
      write('POST /moderation/designers/:id/:verdict', 'Moderation'),
    ),
    tickets: build.infiniteQuery(pages('/moderation/tickets', 'Ticket')),
    replyToTicket: build.mutation(
      write('POST /moderation/tickets/:id/reply', 'Ticket', 'Moderation'),
    ),
    moderationLog: build.infiniteQuery(pages('/moderation/log', 'Moderation')),
    campaigns: build.query(wholeList('/moderation/campaigns', 'Moderation')),
    catalogue: build.infiniteQuery(pages('/moderation/styles', 'Style')),
    catalogueStyle: build.query(read('/moderation/styles/:id', 'Style')),
    addStyle: build.mutation(write('POST /styles', 'Style')),
    editStyle: build.mutation(write('PUT /styles/:id', 'Style')),
    retireStyle: build.mutation(write('PUT /styles/:id/retired', 'Style')),
  }),
});

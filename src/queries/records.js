import {api} from './api.js';
import {NEVER_KEPT, read, wholeList, write} from './endpoints.js';

export const recordsApi = api.injectEndpoints({
  endpoints: build => ({
    hairRecords: build.query(wholeList('/hair-records', 'Record')),
    record: build.query({
      ...read('/hair-records/:id', 'Record'),
      ...NEVER_KEPT,
    }),
    addRecordDetails: build.mutation(
      write('PUT /hair-records/:id/details', 'Record'),
    ),
    annotateRecord: build.mutation(write('PATCH /hair-records/:id', 'Record')),
    deleteRecord: build.mutation(
      write(
        'DELETE /hair-records/:id',
        'Record',
        'HairProfile',
        'Booking',
        'Work',
      ),
    ),
    askToPublish: build.mutation(
      write('POST /hair-records/:id/publication', 'Record'),
    ),
    answerPublication: build.mutation(
      write('PUT /publications/:id', 'Record', 'Work', 'Designer'),
    ),
  }),
});

export const {
  useRecordQuery,
  useAddRecordDetailsMutation,
  useAnnotateRecordMutation,
  useDeleteRecordMutation,
  useAskToPublishMutation,
  useAnswerPublicationMutation,
} = recordsApi;

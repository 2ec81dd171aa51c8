import {api} from './api.js';
import {read, write} from './endpoints.js';

export const {
  useDesignerQuery,
  useOwnProfileQuery,
  useEditProfileMutation,
  useSubmitVerificationMutation,
  useAddServiceMutation,
  useEditServiceMutation,
  useArchiveServiceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    designer: build.query(read('/designers/:id', 'Designer')),
    ownProfile: build.query(read('/me/designer', 'Designer')),
    editProfile: build.mutation(
      write('PUT /me/designer', 'Designer', 'Account'),
    ),
    submitVerification: build.mutation(
      write('POST /me/designer/verification', 'Designer', 'Account'),
    ),
    addService: build.mutation(write('POST /services', 'Designer')),
    editService: build.mutation(write('PUT /services/:id', 'Designer', 'Work')),
    archiveService: build.mutation(
      write('DELETE /services/:id', 'Designer', 'Work'),
    ),
  }),
});

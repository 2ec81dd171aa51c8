import {api} from './api.js';
import {write} from './endpoints.js';

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useStartIdentityMutation,
  useFinishIdentityMutation,
  useSignUpMutation,
  useSignOutMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation(write('POST /auth/code')),
    verifyCode: build.mutation(write('POST /auth/verify')),
    startIdentity: build.mutation(write('POST /auth/identity/start')),
    finishIdentity: build.mutation(write('POST /auth/identity/finish')),
    signUp: build.mutation(write('POST /auth/sign-up')),
    signOut: build.mutation(write('POST /auth/sign-out')),
  }),
});

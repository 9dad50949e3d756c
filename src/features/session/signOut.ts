import {accountApi} from '@/services/accountApi';
import type {AppDispatch, RootState} from '@/store';

import {endSession, selectToken} from './sessionSlice';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Ends the session on the server if it answers in time, and on the phone in any case. */
export function signOut() {
  return async (dispatch: AppDispatch): Promise<void> => {
    const request = dispatch(accountApi.endpoints.signOut.initiate());
    const timer = setTimeout(() => request.abort(), SIGN_OUT_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
    dispatch(endSession());
  };
}

/** Ends the session of `token` on the phone, after the server has ended it. */
export function endRevokedSession(token: string) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<void> => {
    // DELETE /account revokes the session before it answers, and endSession would abort it.
    await Promise.all(dispatch(accountApi.util.getRunningMutationsThunk()));
    if (selectToken(getState()) === token) {
      dispatch(endSession());
    }
  };
}

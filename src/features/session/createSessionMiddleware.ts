import {createListenerMiddleware, isRejectedWithValue, type UnknownAction} from '@reduxjs/toolkit';

import {isApiError} from '@/services/apiError';
import {baseApi} from '@/services/baseApi';

import {endSession, selectIsSignedIn, type SessionRootState} from './sessionSlice';

function isUnauthorizedRejection(action: UnknownAction): boolean {
  return isRejectedWithValue(action) && isApiError(action.payload) && action.payload.status === 401;
}

/** Ends the session on a 401, and clears RTK Query when a session ends. */
export function createSessionMiddleware() {
  const listener = createListenerMiddleware<SessionRootState>();
  // This follows the rejection, so that the request's caller receives the 401 and not an abort.
  listener.startListening({
    predicate: (action, state) => isUnauthorizedRejection(action) && selectIsSignedIn(state),
    effect: (_action, {dispatch}) => {
      dispatch(endSession());
    },
  });
  // The reset also aborts every request, so no late response or 401 reaches the next session.
  listener.startListening({
    actionCreator: endSession,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.resetApiState());
    },
  });
  return listener.middleware;
}

import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import axios, {isAxiosError} from 'axios';

import {setOffline} from '@/features/connectivity/connectivitySlice';
import {endSession, selectToken, type SessionRootState} from '@/features/session/sessionSlice';
import {API_URL} from '@/utils/apiUrl';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiRequest = {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
};

/** The server's error body and HTTP status. `status` is null if the server did not answer. */
export type ApiError = {status: number | null; code: string};

const client = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: {indexes: null},
  // A carrier's top-up page answers 200 with HTML, which must count as a failed request.
  responseType: 'json',
  transitional: {silentJSONParsing: false},
});

function convertToApiError(error: unknown): ApiError {
  if (isAxiosError(error) && typeof error.response?.data?.code === 'string') {
    return {...error.response.data, status: error.response.status};
  }
  return {status: null, code: 'unreachable'};
}

export const axiosBaseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  {body, headers, ...request},
  {dispatch, getState, signal},
) => {
  const getToken = () => selectToken(getState() as SessionRootState);
  const token = getToken();
  try {
    const response = await client.request({
      ...request,
      data: body,
      headers: {...headers, Authorization: token && `Bearer ${token}`},
      signal,
    });
    dispatch(setOffline(false));
    return {data: response.data};
  } catch (caughtError) {
    const error = convertToApiError(caughtError);
    if (!signal.aborted) {
      dispatch(setOffline(error.status === null));
    }
    // A late 401 for an earlier token must not end the session that replaced it.
    if (error.status === 401 && token !== null && token === getToken()) {
      dispatch(endSession());
    }
    return {error};
  }
};

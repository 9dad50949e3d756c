import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import axios, {isAxiosError} from 'axios';

import {setOffline} from '@/features/connectivity/connectivitySlice';
import {selectToken, type SessionRootState} from '@/features/session/sessionSlice';
import {API_URL} from '@/utils/apiUrl';

import {type ApiError, isRefusal} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiRequest = {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  headers?: Record<string, string | null | undefined>;
};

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
  const token = selectToken(getState() as SessionRootState);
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
    // A 5xx changes nothing, so that /health is polled until the server has recovered.
    if (isRefusal(error)) {
      dispatch(setOffline(false));
    } else if (error.status === null && !signal.aborted) {
      dispatch(setOffline(true));
    }
    return {error};
  }
};

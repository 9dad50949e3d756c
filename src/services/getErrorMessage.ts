import {t} from 'i18next';

import {errors} from '@/i18n/en/errors';

import {isApiError} from './apiError';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the shopper's text for a failed request, chosen by its error code. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${isApiError(error) && hasMessage(error.code) ? error.code : 'unknown'}`);
}

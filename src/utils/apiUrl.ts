export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000').replace(
  /\/$/,
  '',
);

/** Uploaded media has a path relative to the API; staff may also store an absolute URL. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? API_URL + url : url;
}

/** Validates `EXPO_PUBLIC_API_URL`. A release build talks to the server over TLS only. */
export function parseApiUrl(value: string | undefined, isRelease: boolean): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  const expectedPrefix = isRelease ? /^https:\/\/./ : /^https?:\/\/./;
  if (!expectedPrefix.test(apiUrl)) {
    const schemes = isRelease ? 'https://' : 'http:// or https://';
    throw new Error(`EXPO_PUBLIC_API_URL is "${apiUrl}"; expected a URL starting with ${schemes}`);
  }
  return apiUrl;
}

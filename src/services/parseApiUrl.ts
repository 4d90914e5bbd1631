/** Returns `value` without a trailing slash, and throws unless it is an https URL. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${JSON.stringify(value)}.`);
  }
  return value.replace(/\/$/, '');
}

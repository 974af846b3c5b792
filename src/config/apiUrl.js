/** Returns the backend's address, or null if `value` is unset. Throws unless it is an HTTPS URL. */
export function parseApiUrl(value) {
  const apiUrl = value?.trim();
  if (!apiUrl) return null;
  if (!/^https:\/\/[^/\s]+/i.test(apiUrl))
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://: value=${apiUrl}`);
  return apiUrl;
}

/** Returns the API's address. `EXPO_PUBLIC_API_URL` may be the server's origin or end in `/api`. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!configuredUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");
  return configuredUrl.replace(/(\/api)?\/*$/, "/api");
}

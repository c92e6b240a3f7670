/** The server that serves the web app also serves the API. Expo's dev server does not. */
export function getApiUrl(): string {
  const devServerUrl = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : undefined;
  return new URL("/api", devServerUrl ?? window.location.origin).href;
}

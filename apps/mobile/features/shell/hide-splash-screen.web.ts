/** Removes the icon that index.html shows while the app loads. */
export function hideSplashScreen(): void {
  document.getElementById("splash")?.remove();
}

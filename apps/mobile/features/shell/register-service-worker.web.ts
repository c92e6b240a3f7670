const TYPING_POLL_INTERVAL_MS = 1000;

function reloadUnlessTyping(): void {
  const isTyping = !document.hidden && document.activeElement?.matches("input, textarea");
  if (isTyping) setTimeout(reloadUnlessTyping, TYPING_POLL_INTERVAL_MS);
  else location.reload();
}

/** Lets the web app start with no network, and moves it to a new release once that is saved whole. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;

  let hasController = serviceWorker.controller !== null;
  serviceWorker.addEventListener("controllerchange", () => {
    // The first worker serves the release that is already running.
    if (hasController) reloadUnlessTyping();
    hasController = true;
  });

  function checkForRelease(): void {
    if (document.hidden) return;
    serviceWorker
      .register("/sw.js")
      .then((registration) => registration.update())
      // The check fails with no network, and runs again when the app next becomes visible.
      .catch(() => undefined);
  }
  checkForRelease();
  document.addEventListener("visibilitychange", checkForRelease);
}

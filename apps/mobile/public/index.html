<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      @font-face {
        font-family: Montserrat;
        font-weight: 500;
        font-display: swap;
        src: url("/fonts/montserrat-500.woff2");
      }
      @font-face {
        font-family: Montserrat;
        font-weight: 600;
        font-display: swap;
        src: url("/fonts/montserrat-600.woff2");
      }
      @font-face {
        font-family: Montserrat;
        font-weight: 700;
        font-display: swap;
        src: url("/fonts/montserrat-700.woff2");
      }
      html {
        color-scheme: light dark;
        background: light-dark(#faf9f6, #12110f);
        -webkit-tap-highlight-color: transparent;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: calc(50% - 40px);
        border-radius: 18px;
        background: url("/icon-192.png") center / contain;
      }
      a {
        text-decoration: none;
      }
      textarea {
        field-sizing: content;
      }
      button {
        padding: 0;
        border: 0;
        background: none;
        text-align: start;
      }
    </style>
    <script>
      // Applies the stored theme before the first paint; the app takes over once it has loaded.
      try {
        const { theme } = JSON.parse(localStorage.getItem("user:prefs")).data;
        if (theme !== "system") document.documentElement.style.colorScheme = theme;
      } catch {
        // With no readable preference, the system theme applies.
      }
      // Saved fonts cost no bandwidth, and loading them now spares a second layout of all text.
      if (navigator.serviceWorker?.controller) document.fonts.forEach((font) => font.load());
    </script>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Set a Set.</noscript>
    <div id="splash"></div>
    <div id="root"></div>
  </body>
</html>

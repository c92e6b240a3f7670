import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

/** `inlineScriptHashes` are the CSP sources of the inline scripts of index.html. */
export function setSecurityHeaders(inlineScriptHashes: readonly string[]): MiddlewareHandler {
  return secureHeaders({
    // No upgrade-insecure-requests: the app must also work over plain HTTP on a LAN.
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", ...inlineScriptHashes],
      // react-native-web and Tamagui insert their styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      // The document picker hands a chosen file to the app as a blob: or data: URL.
      connectSrc: ["'self'", "data:", "blob:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // Browsers ignore it over HTTP. The operator's other subdomains are not this server's to pin.
    strictTransportSecurity: "max-age=15552000",
    xFrameOptions: "DENY",
    // Over plain HTTP these two have no effect but an error in the browser's console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    // Obsolete in every browser that can run the app.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    removePoweredBy: false,
  });
}

import type { MiddlewareHandler } from "hono";
import type { ApiEnv } from "../http/router";

/** Has no upgrade-insecure-requests: the app must also work over plain HTTP on a LAN. */
function createContentSecurityPolicy(inlineScriptHashes: readonly string[]): string {
  return [
    "default-src 'self'",
    ["script-src 'self'", ...inlineScriptHashes].join(" "),
    // react-native-web and Tamagui insert their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    // The document picker hands a chosen file to the app as a blob: or data: URL.
    "connect-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}

/**
 * `inlineScriptHashes` are the CSP sources of the inline scripts of index.html. The headers go on
 * Node's response, because hono/secure-headers would build a Headers object for each request.
 */
export function setSecurityHeaders(
  inlineScriptHashes: readonly string[],
): MiddlewareHandler<ApiEnv> {
  const headers = new Map([
    ["content-security-policy", createContentSecurityPolicy(inlineScriptHashes)],
    ["cross-origin-resource-policy", "same-origin"],
    ["referrer-policy", "no-referrer"],
    // No includeSubDomains: the operator's other subdomains may not use HTTPS.
    ["strict-transport-security", "max-age=15552000"],
    ["x-content-type-options", "nosniff"],
    ["x-frame-options", "DENY"],
  ]);
  return (context, next) => {
    context.env.outgoing.setHeaders(headers);
    return next();
  };
}

import type { IncomingMessage } from "node:http";
import { isIP } from "node:net";
import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";
import proxyAddress from "proxy-addr";

// Providers delegate up to a /56 to one subscriber, who can use any address in it.
const IPV6_PREFIX_BYTES = 56 / 8;

function toClientKey(address: string): string {
  const [addressWithoutZone = address] = address.split("%");
  const parsed = ipaddr.process(addressWithoutZone);
  if (parsed.kind() === "ipv4") return parsed.toString();
  return parsed.toByteArray().slice(0, IPV6_PREFIX_BYTES).join(":");
}

/**
 * Returns a function that identifies the client of a request. X-Forwarded-For is read from the
 * right, and only as far as `trustedProxies` wrote it, so a client cannot choose its own key.
 */
export function createClientKeyResolver(
  trustedProxies: string[],
): (request: IncomingMessage) => string {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  // Parsing an address costs more than the rest of the rate limit.
  const keysByAddress = new LRUCache<string, string>({ max: 256, memoMethod: toClientKey });
  return (request) => {
    const address = proxyAddress(request, isTrustedProxy);
    const validAddress = isIP(address) ? address : request.socket.remoteAddress;
    // A socket that the client has already reset has no address.
    return validAddress === undefined ? "disconnected" : keysByAddress.memo(validAddress);
  };
}

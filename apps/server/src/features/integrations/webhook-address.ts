import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

export const PRIVATE_ADDRESS_MESSAGE = 'The address is on a private network';
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export class PrivateAddressError extends Error {}

/** False for loopback, private, link-local and reserved addresses, and for IPv6 ones that embed an IPv4 address. */
export function isPublicAddress(ipAddress: string): boolean {
  const address = ipaddr.parse(ipAddress);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE));
}

/** Returns the message for the user, or undefined. A host name is checked when it is resolved, by `lookUpPublicHost`. */
export function validateWebhookUrl(url: string, allowsPrivate: boolean): string | undefined {
  const schemes = allowsPrivate ? ['https:', 'http:'] : ['https:'];
  if (!URL.canParse(url) || !schemes.includes(new URL(url).protocol))
    return 'Enter an address that starts with https://';
  // `URL` rewrites the decimal, octal and hexadecimal spellings of an IPv4 address.
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return !allowsPrivate && isIP(host) && !isPublicAddress(host) ? PRIVATE_ADDRESS_MESSAGE : undefined;
}

/** The socket connects to the very addresses that this has checked, so a name cannot change its answer in between. */
export const lookUpPublicHost: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) return callback(error, result, family);
    const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
    callback(addresses.every(isPublicAddress) ? null : new PrivateAddressError(), result, family);
  });
};

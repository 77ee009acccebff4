import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, all of which one client owns. */
export function getClientIpKey({ip = ''}: Pick<Request, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) {
    return address.toIPv4Address().toString();
  }
  return address
    .toNormalizedString()
    .split(':', IPV6_PREFIX_GROUP_COUNT)
    .join(':');
}

import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** A subscriber can choose any address within a /64 network. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map(part => (part ? part.split(':') : []));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${groups.map(group => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * The address to rate-limit. Google's front end appends the peer's address to `X-Forwarded-For`;
 * the entries before it, and so Express's `request.ip`, are the caller's own text.
 */
export function getCallerAddress(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  const address = lastEntry.replace(/^::ffff:(?=\d+\.)/i, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}

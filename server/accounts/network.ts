import { isIPv6 } from 'node:net';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;
const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** An IPv4 address, or the /64 prefix of an IPv6 address, all of which one subscriber controls. */
export function getNetwork(address: string): string {
  const unmapped = address.replace(IPV4_MAPPED_PREFIX, '');
  if (!isIPv6(unmapped)) return unmapped;

  const [head = [], tail = []] = unmapped.split('::').map((part) => (part ? part.split(':') : []));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const prefix = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${prefix.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

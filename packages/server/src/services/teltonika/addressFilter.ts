import { BlockList, type IPVersion, isIPv6 } from 'node:net';

function getIpVersion(address: string): IPVersion {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

/**
 * Returns a predicate for the addresses in `cidrs`. An IPv4 block also matches
 * the IPv4-mapped addresses (::ffff:10.8.0.1) that a dual-stack socket reports.
 */
export function createAddressFilter(
  cidrs: string[]
): (address: string) => boolean {
  const subnets = new BlockList();
  for (const cidr of cidrs) {
    const [network = '', prefixLength] = cidr.split('/');
    subnets.addSubnet(network, Number(prefixLength), getIpVersion(network));
  }
  return address => subnets.check(address, getIpVersion(address));
}

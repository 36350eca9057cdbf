import { BlockList, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

const PRIVATE_NETWORKS = new BlockList();
PRIVATE_NETWORKS.addSubnet('127.0.0.0', 8);
PRIVATE_NETWORKS.addSubnet('10.0.0.0', 8);
PRIVATE_NETWORKS.addSubnet('100.64.0.0', 10);
PRIVATE_NETWORKS.addSubnet('172.16.0.0', 12);
PRIVATE_NETWORKS.addSubnet('192.168.0.0', 16);
PRIVATE_NETWORKS.addSubnet('::1', 128, 'ipv6');
PRIVATE_NETWORKS.addSubnet('fc00::', 7, 'ipv6');

/**
 * Each proxy appends its peer to X-Forwarded-For. Entries further left are the client's own text.
 * Without `trustedProxyCount`, a peer on a loopback or private address counts as one proxy.
 */
export function getClientAddress(context: Context, trustedProxyCount: number | undefined): string {
  const peerAddress = getConnInfo(context).remote.address ?? 'unknown';
  const isPrivatePeer = PRIVATE_NETWORKS.check(peerAddress, isIPv6(peerAddress) ? 'ipv6' : 'ipv4');
  const proxyCount = trustedProxyCount ?? (isPrivatePeer ? 1 : 0);
  const addresses = [...(context.req.header('X-Forwarded-For')?.split(',') ?? []), peerAddress];
  return addresses.at(-1 - proxyCount)?.trim() ?? peerAddress;
}

import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tap|u?tun|vbox|veth|virbr|virtualbox|vmnet|vmware|wg)/i;

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function findLanAddress(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

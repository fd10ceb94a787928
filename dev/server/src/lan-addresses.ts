import { networkInterfaces } from 'node:os';

// Bridges and tunnels of containers, virtual machines and VPNs, which a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun)/i;

export function listLanAddresses(): string[] {
  return Object.entries(networkInterfaces())
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

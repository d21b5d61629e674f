import type { NetworkInterfaceInfo } from 'node:os';

import { findLanAddress } from './findLanAddress';

function createAddress(address: string, overrides = {}) {
  return { address, family: 'IPv4', internal: false, ...overrides } as NetworkInterfaceInfo;
}

it('chooses the IPv4 address of an interface', () => {
  const en0 = [createAddress('fe80::1', { family: 'IPv6' }), createAddress('192.168.1.20')];

  expect(findLanAddress({ en0 })).toBe('192.168.1.20');
});

it.each(['docker0', 'utun3', 'vEthernet (WSL)'])('skips the virtual interface %s', (name) => {
  const interfaces = { [name]: [createAddress('172.17.0.1')], wlan0: [createAddress('10.0.0.5')] };

  expect(findLanAddress(interfaces)).toBe('10.0.0.5');
});

it('never chooses the loopback address, which on a phone is the phone itself', () => {
  expect(findLanAddress({ lo: [createAddress('127.0.0.1', { internal: true })] })).toBeUndefined();
});

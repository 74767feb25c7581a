import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK, PORTS } from './addresses';

const PORTS_FOR_A_PHONE = [PORTS.devServer, PORTS.firestore, PORTS.auth, PORTS.functions];

export const findLanAddresses = (): string[] => {
  const addresses = Object.values(networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) throw new Error('--lan needs a network, and this computer has none.');
  return addresses;
};

const relay = (address: string, port: number) => {
  const server = createServer(phone =>
    pipeline(phone, connect(port, LOOPBACK), phone, () => phone.destroy())
  );
  return once(server.listen(port, address), 'listening');
};

/** Relays only what the app calls. The emulator hub and the mail catcher stay on loopback. */
export const openBackendTo = async (addresses: readonly string[]): Promise<void> => {
  await Promise.all(
    addresses.flatMap(address => PORTS_FOR_A_PHONE.map(port => relay(address, port)))
  );
};

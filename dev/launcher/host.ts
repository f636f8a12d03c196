import { networkInterfaces } from 'node:os';

/** Loopback, unless `LAN_ADDRESS` opens the server and the sandbox to phones on that network. */
export function chosenHost(): string {
  const wanted = process.env.LAN_ADDRESS;
  if (!wanted) return '127.0.0.1';
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((card) => (card?.family === 'IPv4' ? card.address : []));
  if (addresses.includes(wanted)) return wanted;
  console.error(`LAN_ADDRESS must be one of this machine's addresses: ${addresses.join(', ')}`);
  process.exit(1);
}

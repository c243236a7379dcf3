import getPort, { portNumbers } from 'get-port';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/addresses';

// Below the ephemeral range, so that no outgoing connection takes a port before its server starts.
const FIRST_PORT = 10_000;
const BLOCK_COUNT = 1000;
const BLOCK_SIZE = 20;

/** Returns a stack address whose ports do not collide with a running `npm run dev`. */
export async function findFreeAddress() {
  const firstPort = FIRST_PORT + (process.pid % BLOCK_COUNT) * BLOCK_SIZE;
  const ports = { ...DEV_PORTS };
  for (const name of Object.keys(ports)) {
    ports[name] = await getPort({
      host: LOOPBACK_HOST,
      port: portNumbers(firstPort, firstPort + BLOCK_SIZE - 1),
    });
  }
  return { host: LOOPBACK_HOST, ports };
}

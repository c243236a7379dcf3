import getPort from 'get-port';
import which from 'which';
import type { StackAddress } from '../addresses';

export function assertInstalled(command: string, description: string): void {
  if (!which.sync(command, { nothrow: true })) {
    throw new Error(`"${command}" is not on PATH: install ${description}.`);
  }
}

export async function assertPortsFree({ host, ports }: StackAddress): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ host, port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use.`);
    }
  }
}

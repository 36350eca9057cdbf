import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds `port` for a moment and returns the number that was bound. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortFree(
  port: number,
  serviceName: string,
  variableName: string,
): Promise<void> {
  await probePort(port).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is in use' : `is unavailable (${code})`;
    throw new Error(
      `Port ${port}, which ${serviceName} needs, ${cause}. Stop the program that holds it, or set ${variableName} to another port.`,
    );
  });
}

import { onTestFinished } from 'vitest';
import { createTestServer } from './create-server';

/** A real server on an empty database, removed when the test ends. */
export async function startTestServer(options?: Parameters<typeof createTestServer>[0]) {
  const server = await createTestServer(options);
  onTestFinished(server.close);
  return server;
}

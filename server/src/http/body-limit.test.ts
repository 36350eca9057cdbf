import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { setUpServerSuite } from '../testing/suite-server';
import { DEFAULT_MAX_BODY_BYTES } from './body-limit';

const { server, team } = setUpServerSuite();

it('serves the next request of a connection after refusing an oversized body', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  async function sendBody(body) {
    const headers = {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${team.courier.token}`,
    };
    const request = createRequest(`${server.url}/me`, { method: 'PATCH', agent, headers });
    const [response] = await once(request.end(body), 'response');
    await once(response.resume(), 'end');
    return response.statusCode;
  }

  expect(await sendBody(' '.repeat(DEFAULT_MAX_BODY_BYTES + 1))).toBe(413);
  expect(await sendBody('{"language":"es"}')).toBe(200);
});

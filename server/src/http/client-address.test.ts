import { Hono } from 'hono';
import { describe, expect, it } from 'vitest';
import { getClientAddress } from './client-address.ts';

describe('getClientAddress', () => {
  it.each([
    { trustedProxyCount: 0, expectedAddress: '127.0.0.1' },
    { trustedProxyCount: 1, expectedAddress: '192.0.2.2' },
    { trustedProxyCount: 2, expectedAddress: '192.0.2.1' },
    { trustedProxyCount: 3, expectedAddress: '127.0.0.1' },
  ])(
    'returns $expectedAddress behind $trustedProxyCount trusted proxies',
    async ({ trustedProxyCount, expectedAddress }) => {
      const app = new Hono().get('/', (context) => context.text(getClientAddress(context, trustedProxyCount)));
      const headers = { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' };

      const response = await app.request('/', { headers }, { incoming: { socket: { remoteAddress: '127.0.0.1' } } });

      expect(await response.text()).toBe(expectedAddress);
    },
  );
});

import { cors } from 'hono/cors';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { handleError } from '../src/http/error-handler.ts';
import { createRouter, type Router } from '../src/http/router.ts';
import { getAllowedOrigin, requireLoopbackClient } from './local-access.ts';

export type SignInCode = { email: string; code: string };

/** Wraps the production app with what the browser preview and a phone on the local network need. */
export function createDevelopmentApp(dependencies: Dependencies, signInCodes: SignInCode[]): Router {
  const productionApp = createApp(dependencies);
  const { oauth } = dependencies.config;
  const app = createRouter();
  app.onError(handleError);
  app.use(cors({ origin: getAllowedOrigin, exposeHeaders: ['ETag', 'Retry-After'] }));

  // The port is open to the local network for phones, and anyone who reads a code can sign in as its recipient.
  app.use('/dev/sign-in-codes', requireLoopbackClient);
  // The staff logins are well known, and the raised rate limits would let their codes be guessed.
  app.use('/admin/*', requireLoopbackClient);

  app.get('/dev/sign-in-codes', (context) => {
    const email = context.req.query('email')?.trim().toLowerCase();
    return context.json({ items: signInCodes.filter((item) => !email || item.email === email) });
  });

  // A phone cannot reach the mock's loopback port, so its authorization request passes through this server.
  if (oauth) {
    const { name, clientId, scopes } = oauth;
    app.get('/auth/social-provider', (context) => {
      const authorizationEndpoint = new URL('/dev/authorize', context.req.url).href;
      return context.json({ provider: { name, authorizationEndpoint, clientId, scopes } });
    });
    app.get('/dev/authorize', (context) => {
      return fetch(oauth.authorizationEndpoint + new URL(context.req.url).search, { redirect: 'manual' });
    });
  }

  app.all('*', (context) => productionApp.fetch(context.req.raw, context.env));
  return app;
}

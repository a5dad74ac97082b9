// `npm run dev`: starts the server and, once it is healthy, Metro for a development build and for the preview.
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const API_URL = 'http://localhost:3000';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const WAIT_FOR_SERVER = `wait-on ${API_URL}/health`;
// Expo's development server calls Promise.withResolvers, which Node 20, the default of some distributions, lacks.
const EXPO_ENVIRONMENT = { NODE_OPTIONS: '--require core-js/actual/promise/with-resolvers', BROWSER: 'none' };

if (!existsSync('server/node_modules')) {
  console.error('The server packages are not installed. Run: npm ci --prefix server');
  process.exit(1);
}

console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Editor             ${API_URL}/editor
  API                ${API_URL}
  Metro, for phones  http://localhost:${METRO_PORT}
`);

// Kumoji uses none of Expo's hosted services, so its CLI always runs offline.
const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server', raw: true },
    {
      name: 'metro',
      // Attached to the terminal, for its QR code and key commands.
      raw: true,
      command: `${WAIT_FOR_SERVER} && expo start --offline --dev-client --port ${METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `${WAIT_FOR_SERVER} && expo start dev --offline --port ${PREVIEW_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// The process that failed has already printed its reason.
result.catch(() => process.exit(1));

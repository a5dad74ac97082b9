/** With both variables set, the browser tests use those running servers, such as those of `npm run dev`. */
export const USES_RUNNING_SERVERS = Boolean(process.env.E2E_API_URL && process.env.E2E_PREVIEW_URL);
export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:3100';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://localhost:8182';

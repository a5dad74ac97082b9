import { beforeEach } from 'vitest';
import { createFileForm } from './admin-files.ts';
import { insertUser } from './fixtures.ts';
import { setUpTestApp } from './test-app.ts';

export const EDITOR_NAME = '観光課';

/** Like `setUpTestApp`, with functions that call the editor API as a signed-in editor. */
export function setUpAdminApp() {
  const app = setUpTestApp();
  let token: string;

  beforeEach(async () => {
    ({ token } = await insertUser(app.database, { role: 'editor', displayName: EDITOR_NAME }));
  });

  /** `path` is relative to /admin. */
  function sendAdminRequest(method: string, path: string, body?: unknown, language = 'en') {
    return app.sendRequest(method, `/admin${path}`, { token, body, headers: { 'Accept-Language': language } });
  }

  async function getAdminBody(path: string) {
    return (await sendAdminRequest('GET', path)).body;
  }

  function uploadFile(path: string, content: string | Uint8Array) {
    return sendAdminRequest('POST', path, createFileForm(content));
  }

  /** Saves changes on top of the current state of the item at path. */
  async function editItem(path: string, changes: object) {
    return sendAdminRequest('PUT', path, { ...(await getAdminBody(path)), ...changes });
  }

  return { ...app, sendAdminRequest, getAdminBody, uploadFile, editItem };
}

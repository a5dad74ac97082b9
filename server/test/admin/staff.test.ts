import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema.ts';
import { insertUser } from '../support/fixtures.ts';
import { SERVER_DIRECTORY } from '../support/server-process.ts';
import { setUpTestApp } from '../support/test-app.ts';

const { sendRequest, database, dependencies, getLastSignInCode } = setUpTestApp();

function insertAdministrator() {
  return insertUser(database, { role: 'admin' });
}

async function signIn(email: string) {
  await sendRequest('POST', '/auth/code', { body: { email, language: 'ja' } });
  const response = await sendRequest('POST', '/auth/verify', { body: { email, code: getLastSignInCode() } });
  return response.body.user;
}

function runCreateAdministrator(argument: string) {
  const env = { ...process.env, DATABASE_URL: dependencies.config.databaseUrl };
  const nodeArguments = ['--import', 'tsx', 'src/cli/create-administrator.ts', argument];
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env });
}

describe('admin:create', () => {
  it('makes the owner of a new address an administrator', async () => {
    await runCreateAdministrator('Chief@Example.test');

    const user = await signIn('chief@example.test');

    expect(user.role).toBe('admin');
  });

  it('fails with the usage for an argument that is no address', async () => {
    await expect(runCreateAdministrator('chief')).rejects.toThrow('Usage: npm run admin:create -- <email>');
  });
});

describe('GET /admin/staff', () => {
  it('lists administrators, then editors, and no visitors', async () => {
    const editor = await insertUser(database, { role: 'editor' });
    const { id, token } = await insertAdministrator();
    await insertUser(database);

    const response = await sendRequest('GET', '/admin/staff', { token });

    expect(response.body.items).toMatchObject([{ id }, { id: editor.id }]);
  });
});

describe('POST /admin/staff', () => {
  it('gives the role to someone who signs in later', async () => {
    const { token } = await insertAdministrator();
    await sendRequest('POST', '/admin/staff', { token, body: { email: 'Clerk@example.test', role: 'editor' } });

    const user = await signIn('clerk@example.test');

    expect(user.role).toBe('editor');
  });

  it('keeps the account of a visitor who joins the staff', async () => {
    const { token } = await insertAdministrator();
    const { id, email } = await insertUser(database);

    const response = await sendRequest('POST', '/admin/staff', { token, body: { email, role: 'editor' } });

    expect(response.body).toMatchObject({ id, role: 'editor' });
  });

  it('returns 409 for making the last administrator an editor', async () => {
    const { token, email } = await insertAdministrator();

    const response = await sendRequest('POST', '/admin/staff', { token, body: { email, role: 'editor' } });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_administrator' } });
  });
});

describe('DELETE /admin/staff/:id', () => {
  it("makes the removed editor's next request 403", async () => {
    const { token } = await insertAdministrator();
    const editor = await insertUser(database, { role: 'editor' });
    await sendRequest('DELETE', `/admin/staff/${editor.id}`, { token });

    const response = await sendRequest('GET', '/admin/spots', { token: editor.token });

    expect(response.status).toBe(403);
  });

  it.each(['toLowerCase', 'toUpperCase'] as const)(
    "returns 409 for the last administrator's ID after %s",
    async (method) => {
      const { id, token } = await insertAdministrator();

      const response = await sendRequest('DELETE', `/admin/staff/${id[method]()}`, { token });

      expect(response).toMatchObject({ status: 409, body: { code: 'last_administrator' } });
    },
  );

  it('leaves one administrator when two remove each other at once', async () => {
    const [first, second] = await Promise.all([insertAdministrator(), insertAdministrator()]);

    await Promise.all([
      sendRequest('DELETE', `/admin/staff/${second.id}`, { token: first.token }),
      sendRequest('DELETE', `/admin/staff/${first.id}`, { token: second.token }),
    ]);

    expect(await database.$count(users, eq(users.role, 'admin'))).toBe(1);
  });
});

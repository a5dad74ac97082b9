import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createEditorRoutes } from './routes.ts';

const INDEX_HTML = '<!doctype html><title>Kumoji</title>';

let editorDirectory: string;

beforeAll(async () => {
  editorDirectory = await mkdtemp(join(tmpdir(), 'kumoji-editor-'));
  await mkdir(join(editorDirectory, 'dist/assets'), { recursive: true });
  await writeFile(join(editorDirectory, 'dist/index.html'), INDEX_HTML);
  await writeFile(join(editorDirectory, 'dist/assets/index-abc123.js'), 'export {};');
});

afterAll(() => rm(editorDirectory, { recursive: true }));

async function requestPath(path: string, mapboxAccessToken: string | null = null) {
  return createEditorRoutes({ config: { mapboxAccessToken } }, editorDirectory).request(path);
}

describe('createEditorRoutes', () => {
  it.each(['/editor', '/editor/', '/editor/spots/matsue-castle'])('serves index.html for %s', async (path) => {
    const response = await requestPath(path);

    expect(await response.text()).toBe(INDEX_HTML);
  });

  it('requires revalidation of index.html', async () => {
    const response = await requestPath('/editor/');

    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  });

  it('serves a hashed asset as immutable', async () => {
    const response = await requestPath('/editor/assets/index-abc123.js');

    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  it('returns 404 for a missing asset', async () => {
    const response = await requestPath('/editor/assets/index-outdated.js');

    expect(response.status).toBe(404);
  });

  it('restricts sources to its own origin in the content security policy', async () => {
    const response = await requestPath('/editor/');

    expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'self';");
  });

  it('allows no image host when mapboxAccessToken is null', async () => {
    const response = await requestPath('/editor/');

    expect(response.headers.get('Content-Security-Policy')).toContain("img-src 'self' data:;");
  });

  it('allows Mapbox tiles when mapboxAccessToken is set', async () => {
    const response = await requestPath('/editor/', 'pk.test');

    expect(response.headers.get('Content-Security-Policy')).toContain("img-src 'self' data: https://api.mapbox.com;");
  });
});

import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { Config } from '../config.ts';

const EDITOR_DIRECTORY = fileURLToPath(new URL('../../editor', import.meta.url));
const MAPBOX_ORIGIN = 'https://api.mapbox.com';

type EditorDependencies = { config: Pick<Config, 'mapboxAccessToken'> };

function createSecurityHeaders({ config }: EditorDependencies): MiddlewareHandler {
  return secureHeaders({
    // Mapbox checks a URL-restricted token against the Referer header.
    referrerPolicy: 'strict-origin-when-cross-origin',
    xFrameOptions: 'DENY',
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // Mantine writes its theme variables into style elements.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', ...(config.mapboxAccessToken ? [MAPBOX_ORIGIN] : [])],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  });
}

/** Serves `editorDirectory`/dist at /editor. Each path outside assets/ gets index.html, for the client-side router. */
export function createEditorRoutes(dependencies: EditorDependencies, editorDirectory = EDITOR_DIRECTORY): Hono {
  const serveAsset = serveStatic({
    root: editorDirectory,
    rewriteRequestPath: (path) => path.replace('/editor/', '/dist/'),
    onFound: (_path, context) => context.header('Cache-Control', 'public, max-age=31536000, immutable'),
  });
  const serveIndex = serveStatic({
    root: editorDirectory,
    path: 'dist/index.html',
    onFound: (_path, context) => context.header('Cache-Control', 'no-cache'),
  });

  const router = new Hono();
  router.use('/editor/*', createSecurityHeaders(dependencies), compress());
  router.get('/editor/assets/*', serveAsset, (context) => context.notFound());
  router.get('/editor/*', serveIndex);
  return router;
}

import { bodyLimit } from 'hono/body-limit';
import { createAccountRoutes } from './account/routes.ts';
import { createAdminRoutes } from './admin/routes.ts';
import { createAuthRoutes } from './auth/routes.ts';
import { createCatalogRoutes } from './catalog/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { createEditorRoutes } from './editor/routes.ts';
import { createFavoriteRoutes } from './favorites/routes.ts';
import { createHealthRoutes } from './health/routes.ts';
import { ApiError } from './http/api-error.ts';
import { handleError } from './http/error-handler.ts';
import { logRequests } from './http/request-log.ts';
import { createRouter, type Router } from './http/router.ts';
import { createLikeRoutes } from './likes/routes.ts';
import { createMediaRoutes } from './media/routes.ts';
import { createPageRoutes } from './pages/routes.ts';
import { createSavedLocationRoutes } from './saved-locations/routes.ts';
import { createSocialRoutes } from './social/routes.ts';

const MAX_BODY_BYTES = 1024 * 1024;

export function createApp(dependencies: Dependencies): Router {
  const app = createRouter();
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  app.onError(handleError);
  app.notFound((context) => {
    return handleError(
      new ApiError(404, 'not_found', `No route for ${context.req.method} ${context.req.path}`),
      context,
    );
  });

  app.use(logRequests(dependencies.logger));

  // These routes read no body, or set their own limits for uploads.
  app.route('/', createHealthRoutes(dependencies));
  app.route('/', createCatalogRoutes(dependencies));
  app.route('/', createMediaRoutes(dependencies));
  app.route('/', createLikeRoutes(dependencies));
  app.route('/', createEditorRoutes(dependencies));
  app.route('/admin', createAdminRoutes(dependencies));

  app.use(bodyLimit({ maxSize: MAX_BODY_BYTES }));
  app.route('/', createAuthRoutes(dependencies));
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createSocialRoutes(dependencies));
  app.route('/', createFavoriteRoutes(dependencies));
  app.route('/', createSavedLocationRoutes(dependencies));
  app.route('/', createPageRoutes(dependencies));
  return app;
}

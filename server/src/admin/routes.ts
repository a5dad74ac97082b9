import { bodyLimit } from 'hono/body-limit';
import { requireRole, requireUser } from '../auth/middleware.ts';
import type { Dependencies } from '../dependencies.ts';
import { createRouter, type Router } from '../http/router.ts';
import { createClosureRoutes } from './closures/routes.ts';
import { createCollectionRoutes } from './content/collection-routes.ts';
import { createItemRoutes } from './content/item-routes.ts';
import { courseType } from './courses/course-type.ts';
import { createDashboardRoutes } from './dashboard/routes.ts';
import { eventType } from './events/event-type.ts';
import { BYTES_PER_MEGABYTE } from './files/limits.ts';
import { frameType } from './frames/frame-type.ts';
import { createImportRoutes } from './imports/routes.ts';
import { getStaffToken, requireSameOrigin, SESSION_COOKIE_NAME } from './session/middleware.ts';
import { createSessionRoutes } from './session/routes.ts';
import { createSpotRoutes } from './spots/routes.ts';
import { spotType } from './spots/spot-type.ts';
import { createStaffRoutes } from './staff/routes.ts';
import { createTrackRoutes } from './tracks/routes.ts';
import { createUploadRoutes } from './uploads/routes.ts';

const MAX_JSON_BODY_BYTES = BYTES_PER_MEGABYTE;

/** The editor's API, to be mounted at /admin. Every operation requires a staff member. */
export function createAdminRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'sessionCookie', {
    type: 'apiKey',
    in: 'cookie',
    name: SESSION_COOKIE_NAME,
  });
  router.use(
    requireUser(dependencies, getStaffToken),
    requireRole('editor'),
    requireSameOrigin(dependencies.config.publicUrl),
  );

  // These accept files and set their own body limits, so they precede the limit for JSON.
  router.route('/', createUploadRoutes(dependencies));
  router.route('/', createImportRoutes(dependencies));
  router.route('/', createTrackRoutes(dependencies));

  router.use(bodyLimit({ maxSize: MAX_JSON_BODY_BYTES }));
  router.route('/', createSessionRoutes(dependencies));
  router.route('/', createStaffRoutes(dependencies));
  router.route('/', createDashboardRoutes(dependencies));
  router.route('/', createSpotRoutes(dependencies));
  router.route('/', createClosureRoutes(dependencies));
  for (const contentType of [spotType, courseType, eventType, frameType]) {
    router.route(`/${contentType.collection}`, createCollectionRoutes(dependencies, contentType));
    router.route(`/${contentType.collection}`, createItemRoutes(dependencies, contentType));
  }
  return router;
}

import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { findVisibleCourses, findVisibleEvents, findVisibleSpots } from '../catalog/items.ts';
import { contentIdSchema } from '../common/schemas.ts';
import type { Database } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { toApiError, translateMessage } from '../http/error-handler.ts';
import { submitAccountDeletionForm } from './account-deletion-form.ts';
import { renderEmailStep } from './account-deletion-page.ts';
import { renderAppLinks } from './components.ts';
import { renderCoursePage } from './course-page.ts';
import { renderEventPage } from './event-page.ts';
import type { Html } from './layout.ts';
import { renderMessagePage } from './message-page.ts';
import { createPageContext, type PageContext } from './page-context.ts';
import { renderPrivacyPage } from './privacy-page.ts';
import { renderSpotPage } from './spot-page.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const PAGE_PATHS = ['/share/*', '/privacy', '/account-deletion'];

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    imgSrc: ["'self'"],
    styleSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

const serveStaticFile = serveStatic({
  root: PUBLIC_DIRECTORY,
  onFound: (_path, context) => context.header('Cache-Control', 'public, max-age=3600'),
});

/** Returns undefined unless collection has a published item with this id. */
async function renderSharedItem(
  database: Database,
  page: PageContext,
  collection: string,
  id: string,
): Promise<Html | undefined> {
  if (!contentIdSchema.safeParse(id).success) return undefined;
  switch (collection) {
    case 'spots': {
      const [spot] = await findVisibleSpots(database, [id]);
      return spot && renderSpotPage(page, spot);
    }
    case 'courses': {
      const [course] = await findVisibleCourses(database, [id]);
      return course && renderCoursePage(page, course, await findVisibleSpots(database, course.stopSpotIds));
    }
    case 'events': {
      const [event] = await findVisibleEvents(database, [id]);
      const [venue] = event?.venueSpotId ? await findVisibleSpots(database, [event.venueSpotId]) : [];
      return event && renderEventPage(page, event, venue);
    }
    default:
      return undefined;
  }
}

/** The public HTML pages. They need no JavaScript. */
export function createPageRoutes(dependencies: Dependencies): Hono {
  const router = new Hono();
  for (const path of PAGE_PATHS) router.use(path, setSecurityHeaders, compress());

  router.get('/static/*', serveStaticFile);
  router.get('/privacy', (context) => context.html(renderPrivacyPage(createPageContext(context, dependencies))));
  router.get('/account-deletion', (context) => context.html(renderEmailStep(createPageContext(context, dependencies))));
  router.post('/account-deletion', (context) => submitAccountDeletionForm(context, dependencies));

  router.get('/share/:collection/:id', async (context) => {
    const page = createPageContext(context, dependencies);
    const { collection, id } = context.req.param();
    const itemPage = await renderSharedItem(dependencies.database, page, collection, id);
    if (itemPage) return context.html(itemPage);
    const action = renderAppLinks(page, '');
    return context.html(
      renderMessagePage(page, { ...page.translations.notFound, mascotPose: 'searching', action }),
      404,
    );
  });

  router.onError((error, context) => {
    const page = createPageContext(context, dependencies);
    const { status, responseMessage } = toApiError(error);
    const body = translateMessage(responseMessage, page.language);
    return context.html(
      renderMessagePage(page, { title: page.translations.errorTitle, body, mascotPose: 'error' }),
      status,
    );
  });

  return router;
}

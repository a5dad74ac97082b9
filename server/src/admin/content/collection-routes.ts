import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import type { ContentType } from './content-type.ts';
import { listItems } from './list.ts';
import {
  changedCountSchema,
  contentListQuerySchema,
  contentListSchema,
  contentMetadataSchema,
  publicationSchema,
} from './schemas.ts';
import { createItem, setItemsPublished } from './service.ts';

/** The operations on a whole collection: list, create and bulk publish. */
export function createCollectionRoutes(dependencies: Dependencies, contentType: ContentType): Router {
  const { typeName, fieldsSchema } = contentType;
  const router = createRouter();

  const listRoute = createRoute({
    operationId: `search${typeName}s`,
    method: 'get',
    path: '/',
    security: ADMIN_SECURITY,
    request: { query: contentListQuerySchema },
    responses: {
      200: describeJsonResponse(contentListSchema, 'One page of the matching items.'),
      ...describeErrors(...ADMIN_ERROR_STATUSES, 422),
    },
  });
  router.openapi(listRoute, async (context) => {
    return context.json(await listItems(dependencies, contentType, context.req.valid('query')), 200);
  });

  const createItemRoute = createRoute({
    operationId: `create${typeName}`,
    method: 'post',
    path: '/',
    security: ADMIN_SECURITY,
    request: { body: describeJsonBody(fieldsSchema) },
    responses: {
      201: describeJsonResponse(fieldsSchema.and(contentMetadataSchema), 'The new item.'),
      ...describeErrors(...ADMIN_BODY_ERROR_STATUSES),
    },
  });
  router.openapi(createItemRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    return context.json(await createItem(editorContext, contentType, context.req.valid('json')), 201);
  });

  const publicationRoute = createRoute({
    operationId: `set${typeName}sPublished`,
    method: 'post',
    path: '/publication',
    security: ADMIN_SECURITY,
    request: { body: describeJsonBody(publicationSchema) },
    responses: {
      200: describeJsonResponse(changedCountSchema, 'All items changed in one transaction.'),
      ...describeErrors(...ADMIN_BODY_ERROR_STATUSES, 404, 409),
    },
  });
  router.openapi(publicationRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    const changedCount = await setItemsPublished(editorContext, contentType, context.req.valid('json'));
    return context.json({ changedCount }, 200);
  });

  return router;
}

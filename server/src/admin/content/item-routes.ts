import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import type { ContentType } from './content-type.ts';
import {
  contentMetadataSchema,
  contentParamsSchema,
  expectedRevisionSchema,
  versionMetadataSchema,
} from './schemas.ts';
import { getItemDetail, listItemVersions, setItemRetired, updateItem } from './service.ts';

const ITEM_ERRORS = describeErrors(...ADMIN_ERROR_STATUSES, 404, 422);

/** The operations on one item: read, update, retire, restore and history. */
export function createItemRoutes(dependencies: Dependencies, contentType: ContentType): Router {
  const { database } = dependencies;
  const { typeName, fieldsSchema } = contentType;
  const detailResponse = describeJsonResponse(
    fieldsSchema.and(contentMetadataSchema),
    'The current state of the item.',
  );
  const router = createRouter();

  const getRoute = createRoute({
    operationId: `get${typeName}`,
    method: 'get',
    path: '/{id}',
    security: ADMIN_SECURITY,
    request: { params: contentParamsSchema },
    responses: { 200: detailResponse, ...ITEM_ERRORS },
  });
  router.openapi(getRoute, async (context) => {
    return context.json(await getItemDetail(database, contentType, context.req.valid('param').id), 200);
  });

  const updateRoute = createRoute({
    operationId: `update${typeName}`,
    method: 'put',
    path: '/{id}',
    security: ADMIN_SECURITY,
    request: { params: contentParamsSchema, body: describeJsonBody(fieldsSchema.and(expectedRevisionSchema)) },
    responses: { 200: detailResponse, ...describeErrors(...ADMIN_BODY_ERROR_STATUSES, 404, 409) },
  });
  router.openapi(updateRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    const { id } = context.req.valid('param');
    const { revision, ...fields } = context.req.valid('json');
    return context.json(await updateItem(editorContext, contentType, { id, revision, fields }), 200);
  });

  for (const action of ['retire', 'restore']) {
    const route = createRoute({
      operationId: `${action}${typeName}`,
      method: 'post',
      path: `/{id}/${action}`,
      security: ADMIN_SECURITY,
      request: { params: contentParamsSchema },
      responses: { 200: detailResponse, ...ITEM_ERRORS },
    });
    router.openapi(route, async (context) => {
      const editorContext = { ...dependencies, author: context.get('user') };
      const { id } = context.req.valid('param');
      return context.json(
        await setItemRetired(editorContext, contentType, { id, isRetired: action === 'retire' }),
        200,
      );
    });
  }

  const versionsRoute = createRoute({
    operationId: `list${typeName}Versions`,
    method: 'get',
    path: '/{id}/versions',
    security: ADMIN_SECURITY,
    request: { params: contentParamsSchema },
    responses: {
      200: describeJsonResponse(
        z.object({ items: z.array(versionMetadataSchema.extend({ fields: fieldsSchema })) }),
        'Newest first. To restore a version, send its fields in an update.',
      ),
      ...ITEM_ERRORS,
    },
  });
  router.openapi(versionsRoute, async (context) => {
    return context.json({ items: await listItemVersions(database, contentType, context.req.valid('param').id) }, 200);
  });

  return router;
}

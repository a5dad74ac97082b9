import { createRoute, z } from '@hono/zod-openapi';
import { userSchema } from '../../account/schemas.ts';
import { requireRole } from '../../auth/middleware.ts';
import { emailSchema } from '../../common/schemas.ts';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_ERROR_STATUSES, ADMIN_SECURITY } from '../openapi.ts';
import { listStaff, removeStaffMember, setStaffRole } from './service.ts';

const listStaffRoute = createRoute({
  operationId: 'listStaff',
  method: 'get',
  path: '/staff',
  security: ADMIN_SECURITY,
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(userSchema) }), 'Administrators, then editors.'),
    ...describeErrors(...ADMIN_ERROR_STATUSES),
  },
});

const setStaffRoleRoute = createRoute({
  operationId: 'setStaffRole',
  method: 'post',
  path: '/staff',
  description: 'Adds a staff member, or changes the role of one.',
  security: ADMIN_SECURITY,
  request: { body: describeJsonBody(z.object({ email: emailSchema, role: z.enum(['editor', 'admin']) })) },
  responses: {
    200: describeJsonResponse(userSchema, 'The staff member.'),
    ...describeErrors(...ADMIN_BODY_ERROR_STATUSES, 409),
  },
});

const removeStaffMemberRoute = createRoute({
  operationId: 'removeStaffMember',
  method: 'delete',
  path: '/staff/{id}',
  security: ADMIN_SECURITY,
  // The check for the last administrator compares IDs as strings.
  request: { params: z.object({ id: z.uuid().toLowerCase() }) },
  responses: {
    204: { description: 'The user is now a visitor.' },
    ...describeErrors(...ADMIN_ERROR_STATUSES, 404, 409, 422),
  },
});

export function createStaffRoutes({ database }: Dependencies): Router {
  const router = createRouter();
  router.use('/staff/*', requireRole('admin'));

  router.openapi(listStaffRoute, async (context) => context.json({ items: await listStaff(database) }, 200));

  router.openapi(setStaffRoleRoute, async (context) => {
    const { email, role } = context.req.valid('json');
    return context.json(await setStaffRole(database, email, role), 200);
  });

  router.openapi(removeStaffMemberRoute, async (context) => {
    await removeStaffMember(database, context.req.valid('param').id);
    return context.body(null, 204);
  });

  return router;
}

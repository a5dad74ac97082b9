import { createRoute, z } from '@hono/zod-openapi';
import { getJapanDate } from '../../common/japan-date.ts';
import type { Dependencies } from '../../dependencies.ts';
import { describeErrors, describeJsonResponse } from '../../http/openapi.ts';
import { createRouter, type Router } from '../../http/router.ts';
import { limitImportBody, readImportedFile } from '../files/imported-file.ts';
import { ADMIN_BODY_ERROR_STATUSES, ADMIN_ERROR_STATUSES, ADMIN_SECURITY, FILE_BODY } from '../openapi.ts';
import { getStaffLanguage } from '../staff-language.ts';
import { exportQuerySchema, importQuerySchema, importReportSchema, spreadsheetParamsSchema } from './schemas.ts';
import { exportSpreadsheet, importSpreadsheet } from './service.ts';

const MEDIA_TYPES = { csv: 'text/csv', xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' };
const FILE_CONTENT = { schema: z.string().openapi({ format: 'binary' }) };

const importRoute = createRoute({
  operationId: 'importSpreadsheet',
  method: 'post',
  path: '/imports/{collection}',
  description: 'Imports a CSV or XLSX file in one transaction. New items are drafts.',
  security: ADMIN_SECURITY,
  middleware: limitImportBody,
  request: { params: spreadsheetParamsSchema, query: importQuerySchema, body: FILE_BODY },
  responses: {
    200: describeJsonResponse(importReportSchema, 'The outcome of each row.'),
    ...describeErrors(...ADMIN_BODY_ERROR_STATUSES),
  },
});

const exportRoute = createRoute({
  operationId: 'exportSpreadsheet',
  method: 'get',
  path: '/exports/{collection}',
  security: ADMIN_SECURITY,
  request: { params: spreadsheetParamsSchema, query: exportQuerySchema },
  responses: {
    200: {
      description: 'All items that are not retired. Titles and labels follow Accept-Language.',
      content: { [MEDIA_TYPES.xlsx]: FILE_CONTENT, [MEDIA_TYPES.csv]: FILE_CONTENT },
    },
    ...describeErrors(...ADMIN_ERROR_STATUSES, 422),
  },
});

export function createImportRoutes(dependencies: Dependencies): Router {
  const router = createRouter();

  router.openapi(importRoute, async (context) => {
    const editorContext = { ...dependencies, author: context.get('user') };
    const { dryRun, defaultGenre, columnKeys } = context.req.valid('query');
    const report = await importSpreadsheet(editorContext, {
      collection: context.req.valid('param').collection,
      language: getStaffLanguage(context),
      bytes: await readImportedFile(context.req.valid('form').file),
      isDryRun: dryRun === 'true',
      defaultGenre,
      columnKeys: columnKeys?.split(','),
    });
    return context.json(report, 200);
  });

  router.openapi(exportRoute, async (context) => {
    const { collection } = context.req.valid('param');
    const { format } = context.req.valid('query');
    const bytes = await exportSpreadsheet(dependencies, { collection, format, language: getStaffLanguage(context) });
    const fileName = `kumoji-${collection}-${getJapanDate(dependencies.clock.now())}.${format}`;
    return context.body(new Uint8Array(bytes), 200, {
      'Content-Type': MEDIA_TYPES[format],
      'Content-Disposition': `attachment; filename="${fileName}"`,
    });
  });

  return router;
}

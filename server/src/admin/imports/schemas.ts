import { z } from '@hono/zod-openapi';
import { contentIdSchema, genreSchema } from '../../common/schemas.ts';

export const spreadsheetParamsSchema = z.object({ collection: z.enum(['spots', 'events']) });

export const importQuerySchema = z.object({
  dryRun: z.enum(['true', 'false']).default('false').openapi({ description: '`true` previews and stores nothing.' }),
  defaultGenre: genreSchema
    .optional()
    .openapi({ param: { description: 'For new spots without a genre; `sight` by default.' } }),
  columnKeys: z.string().optional().openapi({
    description:
      'The comma-separated key of each column of the file, empty to ignore one. By default, found from the titles.',
  }),
});

export const exportQuerySchema = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
});

const importRowSchema = z
  .object({
    rowNumber: z.int().openapi({ description: 'As a spreadsheet program shows it.' }),
    japaneseName: z.string(),
    rowStatus: z.enum(['create', 'update', 'unchanged', 'error']),
    errors: z.array(z.string()).openapi({
      description: 'Why the row is skipped if rowStatus is `error`; otherwise why single cells of it are.',
    }),
    itemId: contentIdSchema.nullable().openapi({ description: 'The matched item or, once applied, the created one.' }),
    changes: z.array(z.object({ title: z.string(), storedText: z.string(), importedText: z.string() })),
  })
  .openapi('ImportRow');

const fileColumnSchema = z
  .object({
    letter: z.string(),
    title: z.string(),
    sampleText: z.string(),
    key: z.string().openapi({ description: 'Empty if the column is ignored.' }),
  })
  .openapi('FileColumn');

export const importReportSchema = z
  .object({
    rows: z.array(importRowSchema),
    worksheetName: z.string().nullable().openapi({ description: 'The one that was read, if the file has several.' }),
    columns: z.array(fileColumnSchema),
    columnOptions: z.array(z.object({ key: z.string(), title: z.string() })),
  })
  .openapi('ImportReport');

export type SpreadsheetCollection = z.infer<typeof spreadsheetParamsSchema>['collection'];
export type ImportRow = z.infer<typeof importRowSchema>;
export type FileColumn = z.infer<typeof fileColumnSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;

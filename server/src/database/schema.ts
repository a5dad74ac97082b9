export * from './account-tables.ts';
export * from './content-tables.ts';
export * from './visitor-tables.ts';

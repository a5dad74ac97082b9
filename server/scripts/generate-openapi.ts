import { writeFile } from 'node:fs/promises';
import { generateOpenApiJson, OPENAPI_FILE_URL } from './openapi-document.ts';

await writeFile(OPENAPI_FILE_URL, generateOpenApiJson());

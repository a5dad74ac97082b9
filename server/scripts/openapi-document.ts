import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

/** Returns the text of openapi.json, generated from the route definitions. */
export function generateOpenApiJson(): string {
  const app = createApp(createDependencies(parseConfig(DEVELOPMENT_ENVIRONMENT), createLogger('silent')));
  const document = app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Kumoji API', version: '1.0.0' } });
  return `${JSON.stringify(document, null, 2)}\n`;
}

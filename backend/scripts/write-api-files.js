import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../dist/openapi.js';
import { APP_TYPES_URL, OPENAPI_URL, renderApiFiles } from './render-api-files.js';

const { openApiText, appTypesText } = await renderApiFiles(await createOpenApiDocument());
await writeFile(OPENAPI_URL, openApiText);
await writeFile(APP_TYPES_URL, appTypesText);

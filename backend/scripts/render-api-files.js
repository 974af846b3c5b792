import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

export const OPENAPI_URL = new URL('../openapi.json', import.meta.url);
export const APP_TYPES_URL = new URL('../../src/services/api/schema.d.ts', import.meta.url);

/** Returns the text of openapi.json and of the app's type declarations for an OpenAPI document. */
export async function renderApiFiles(document) {
  const openApiText = `${JSON.stringify(document, null, 2)}\n`;
  const declarations = await openapiTypescript(openApiText, { defaultNonNullable: false });
  return { openApiText, appTypesText: COMMENT_HEADER + astToString(declarations) };
}

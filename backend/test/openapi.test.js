import { readFile } from 'node:fs/promises';
import { beforeAll, expect, it } from 'vitest';
import { APP_TYPES_URL, OPENAPI_URL, renderApiFiles } from '../scripts/render-api-files.js';
import { createOpenApiDocument } from '../src/openapi.js';

const STALE_MESSAGE = 'The file is stale: run `npm run openapi --prefix backend`';
let expectedFiles;

beforeAll(async () => {
  expectedFiles = await renderApiFiles(await createOpenApiDocument());
});

it('keeps openapi.json equal to the controllers', async () => {
  expect(await readFile(OPENAPI_URL, 'utf8'), STALE_MESSAGE).toBe(expectedFiles.openApiText);
});

it("keeps the app's API types equal to the controllers", async () => {
  expect(await readFile(APP_TYPES_URL, 'utf8'), STALE_MESSAGE).toBe(expectedFiles.appTypesText);
});

import {writeFile} from 'node:fs/promises';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {routes} from '../src/http/registry.ts';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);

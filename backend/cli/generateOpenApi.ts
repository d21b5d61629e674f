import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`);

import { writeFile } from 'node:fs/promises';
import { apiRoutes } from '../src/apiRoutes';
import { createOpenApiDocument } from '../src/http/openApi';
import { resolveServerPath } from '../src/paths';

const document = createOpenApiDocument(apiRoutes);
await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);

// `npm run build:openapi`
import { writeFileSync } from 'node:fs';
import { createCrmOpenApi } from './crmOpenApi';

writeFileSync('docs/crm-openapi.json', `${JSON.stringify(createCrmOpenApi(), null, 2)}\n`);

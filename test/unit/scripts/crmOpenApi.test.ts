import publishedDocument from '../../../docs/crm-openapi.json';
import { createCrmOpenApi } from '../../../scripts/crmOpenApi';

test('docs/crm-openapi.json is current; "npm run build:openapi" updates it', () => {
  expect(publishedDocument).toEqual(createCrmOpenApi());
});

test('the references and the defined schemas are the same set', () => {
  const references = JSON.stringify(publishedDocument).match(/(?<="\$ref":")[^"]+/g);
  const schemaUris = Object.keys(publishedDocument.components.schemas).map(
    id => `#/components/schemas/${id}`,
  );

  expect(new Set(references)).toEqual(new Set(schemaUris));
});

test('a time is published as the string that the CRM sends', () => {
  expect(publishedDocument.components.schemas.Class.properties.start.type).toBe('string');
});

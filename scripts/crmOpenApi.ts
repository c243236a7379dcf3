import { mapValues, omit, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import { crmOperations, type CrmOperation } from '../server/src/gateways/crm/operations';
import {
  crmAccrualSchema,
  crmBookingSchema,
  crmBookingStatusSchema,
  crmChildSchema,
  crmClassSchema,
  crmDaySchema,
  crmEmployeeSchema,
  crmFamilySchema,
  crmIdSchema,
  crmMembershipSchema,
} from '../server/src/gateways/crm/schemas';

const SHARED_SCHEMAS = {
  Id: crmIdSchema,
  Day: crmDaySchema,
  Family: crmFamilySchema,
  Child: crmChildSchema,
  Employee: crmEmployeeSchema,
  Class: crmClassSchema,
  Booking: crmBookingSchema,
  BookingStatus: crmBookingStatusSchema,
  Membership: crmMembershipSchema,
  Accrual: crmAccrualSchema,
};

const ERROR_RESPONSES = {
  401: { description: 'The bearer token is missing or wrong.' },
  429: { description: 'Rate limited. Doira retries, and honors `Retry-After`.' },
  '5XX': { description: 'The outcome is unknown. Doira retries.' },
};

type SchemaRegistry = z.core.$ZodRegistry<{ id: string }>;

const getSchemaUri = (id: string) => `#/components/schemas/${id}`;

/** Registers `schema` as `defaultId` unless it has an id, and returns a JSON body that refers to it. */
function registerBody(registry: SchemaRegistry, schema: z.ZodType, defaultId: string) {
  const id = registry.get(schema)?.id ?? defaultId;
  registry.add(schema, { id });
  return { 'application/json': { schema: { $ref: getSchemaUri(id) } } };
}

function describeQuery(input: z.ZodObject) {
  const { properties = {}, required = [] } = z.toJSONSchema(input);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(
  registry: SchemaRegistry,
  name: string,
  { method, summary, input, output }: CrmOperation,
) {
  const request =
    method === 'GET'
      ? { parameters: describeQuery(input) }
      : {
          requestBody: {
            required: true,
            content: registerBody(registry, input, `${upperFirst(name)}Request`),
          },
        };
  const content = registerBody(registry, output, `${upperFirst(name)}Response`);
  return {
    operationId: name,
    summary,
    ...request,
    responses: {
      200: { description: 'The outcome, including any refusal.', content },
      ...ERROR_RESPONSES,
    },
  };
}

/** Builds the content of docs/crm-openapi.json. */
export function createCrmOpenApi() {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(SHARED_SCHEMAS)) registry.add(schema, { id });

  const paths: Record<string, object> = {};
  for (const [name, operation] of Object.entries(crmOperations)) {
    paths[operation.path] = {
      ...paths[operation.path],
      [operation.method.toLowerCase()]: describeOperation(registry, name, operation),
    };
  }

  // The input side of a schema is the JSON on the wire, before times and phone numbers are parsed.
  const { schemas } = z.toJSONSchema(registry, { io: 'input', uri: getSchemaUri });
  return {
    openapi: '3.1.0',
    info: {
      title: 'Doira CRM contract',
      version: '1.0.0',
      description:
        "The API that the center's CRM, or a bridge to it, serves to Doira. See docs/integrations.md.",
    },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      schemas: mapValues(schemas, schema => omit(schema, ['$schema', '$id'])),
    },
  };
}

import { z } from 'zod';

import { RECORD_SCHEMAS } from '@/domain/records/record-kinds';
import { PUSHED_KINDS } from '@/services/sync/pushed-kinds';

import openApi from '../../server/openapi.json';

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems'];
const serverSchemas = openApi.components.schemas;

/** Reduces a JSON Schema to its rules, in a form that zod's and Pydantic's output share. */
function extractRules(schema) {
  if (schema.$ref) return extractRules(serverSchemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return schema.anyOf.map((option) => extractRules(option));
  const properties = Object.entries(schema.properties ?? {});
  return {
    ...Object.fromEntries(LIMIT_KEYWORDS.map((keyword) => [keyword, schema[keyword]])),
    ...(schema.enum ? { enum: schema.enum.toSorted() } : { type: schema.type }),
    format: schema.pattern?.includes('[0-9a-fA-F]{8}') ? 'uuid' : schema.format,
    items: schema.items && extractRules(schema.items),
    required: schema.required?.toSorted(),
    properties: Object.fromEntries(properties.map(([name, field]) => [name, extractRules(field)])),
  };
}

it.each(PUSHED_KINDS)('applies the same field rules to a %s as the server', (kind) => {
  const serverRules = extractRules(serverSchemas.PushedRecords.properties[kind].items);

  expect(extractRules(z.toJSONSchema(RECORD_SCHEMAS[kind]))).toEqual(serverRules);
});

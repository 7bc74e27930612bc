import { components } from '@admin/api/openapi.generated.json';

/** The part of JSON Schema that the server's models use. Forms take their limits from it. */
export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  title?: string;
  type?: string;
  enum?: string[];
  default?: unknown;
  maxLength?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  minItems?: number;
  maxItems?: number;
}

export type SchemaName = keyof typeof components.schemas;

export function getSchema(name: SchemaName): JsonSchema {
  return components.schemas[name] as JsonSchema;
}

/** Follows a reference, and drops the `null` alternative of an optional field. */
export function resolveSchema(schema: JsonSchema): JsonSchema {
  if (schema.anyOf?.[0]) return resolveSchema(schema.anyOf[0]);
  return schema.$ref ? getSchema(schema.$ref.split('/').at(-1) as SchemaName) : schema;
}

/** Returns the blank value of `schema`: lists have their fewest entries, and texts are null. */
export function buildBlankValue(source: JsonSchema): unknown {
  if (source.default !== undefined) return source.default;
  const { properties, items, prefixItems, minItems = 0 } = resolveSchema(source);
  if (properties) {
    return Object.fromEntries(
      Object.entries(properties).map(([name, schema]) => [name, buildBlankValue(schema)]),
    );
  }
  if (prefixItems) return prefixItems.map(buildBlankValue);
  return items ? Array.from({ length: minItems }, () => buildBlankValue(items)) : null;
}

import { z } from 'zod';

type Schema = z.core.$ZodType;
export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The fields or rows of a value that its schema knows, each with its own schema. */
function* partsOf(schema: Schema, value: unknown): Generator<[key: string | number, Schema, unknown]> {
  if (schema instanceof z.ZodOptional) {
    yield* partsOf(schema.unwrap(), value);
  } else if (schema instanceof z.ZodArray && Array.isArray(value)) {
    for (const [index, row] of value.entries()) yield [index, schema.element, row];
  } else if (schema instanceof z.ZodObject && isFields(value)) {
    for (const [name, field] of Object.entries<Schema>(schema.shape)) yield [name, field, value[name]];
  } else if (schema instanceof z.ZodDiscriminatedUnion && isFields(value)) {
    const tag = schema.def.discriminator;
    const options = schema.options as z.ZodObject[];
    const option = options.find(({ shape }) => z.validate(shape[tag] as Schema, value[tag]));
    if (option) yield* partsOf(option, value);
  }
}

/** Removes the optional fields that are null. A null in a field that the schema does not know stays. */
export function dropOptionalNulls(schema: Schema, value: unknown): void {
  for (const [key, partSchema, part] of partsOf(schema, value)) {
    if (part === null && partSchema instanceof z.ZodOptional) delete (value as Fields)[key];
    else if (typeof part === 'object') dropOptionalNulls(partSchema, part);
  }
}

/** The first fault of an invalid value. Zod would list them all, which takes seconds for a million bad rows. */
export function firstFault(schema: Schema, value: unknown): { path: (string | number)[]; message: string } {
  for (const [key, partSchema, part] of partsOf(schema, value)) {
    if (z.validate(partSchema, part)) continue;
    const { path, message } = firstFault(partSchema, part);
    return { path: [key, ...path], message };
  }
  // Zod's own messages are for programmers. Those that a schema declares take precedence over these.
  const plain = value === undefined || value === null ? 'It is missing.' : 'It is not valid.';
  const { error } = z.safeParse(schema, value, { error: () => plain });
  return { path: [], message: error?.issues[0]?.message ?? plain };
}

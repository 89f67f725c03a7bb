import { z } from 'zod';

/** An optional field: a missing or malformed value becomes null. */
export function createOptionalSchema<Value>(schema: z.ZodType<Value>) {
  return schema.nullable().catch(null);
}

/** An array that drops its malformed items instead of failing as a whole. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(createOptionalSchema(itemSchema))
    .transform((items) => items.filter((item) => item !== null));
}

export const textSchema = z.string().trim().min(1);
export const optionalTextSchema = createOptionalSchema(textSchema);
export const optionalNumberSchema = createOptionalSchema(z.number());

/** Backbone keys are numbers in top-level fields and strings elsewhere. */
export const taxonKeySchema = z.union([z.int(), textSchema]).transform(String);

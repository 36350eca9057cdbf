import { z } from 'zod';

const tolerantSchemas = new WeakMap<z.core.$ZodType, z.ZodType>();

function relaxShape(shape: z.ZodRawShape): z.ZodRawShape {
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [name, relaxSchema(field)]),
  );
}

/** An unknown variant keeps its discriminator and the fields that all known variants share. */
function relaxUnion({ def, options }: z.ZodDiscriminatedUnion<z.ZodObject[]>): z.ZodType {
  const shapes = options.map(({ shape }) => shape);
  const sharedFields = Object.entries(shapes[0] ?? {}).filter(([name]) =>
    shapes.every((shape) => name in shape),
  );
  const isKnown = (value: string): boolean =>
    shapes.some((shape) => shape[def.discriminator].safeParse(value).success);
  return z.union([
    z.discriminatedUnion(def.discriminator, options.map(relaxSchema) as [z.ZodObject]),
    z.object({
      ...Object.fromEntries(
        sharedFields.map(([name]) => [
          name,
          z.union(shapes.map((shape) => relaxSchema(shape[name]))),
        ]),
      ),
      [def.discriminator]: z.string().refine((value) => !isKnown(value)),
    }),
  ]);
}

function relaxSchema(schema: z.core.$ZodType): z.ZodType {
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodString) return z.string();
  if (schema instanceof z.ZodNumber) return z.number();
  if (schema instanceof z.ZodArray) return z.array(relaxSchema(schema.element));
  if (schema instanceof z.ZodObject) return z.object(relaxShape(schema.shape));
  if (schema instanceof z.ZodNullable) return relaxSchema(schema.unwrap()).nullable();
  if (schema instanceof z.ZodOptional) return relaxSchema(schema.unwrap()).optional();
  if (schema instanceof z.ZodDefault) {
    return relaxSchema(schema.unwrap()).default(() => schema.def.defaultValue);
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return relaxUnion(schema as z.ZodDiscriminatedUnion<z.ZodObject[]>);
  }
  return schema as z.ZodType;
}

/**
 * Returns a schema of the same structure that also accepts what a newer server can send: unknown
 * enum values and variants, and values beyond today's limits. The output type does not show them,
 * so a lookup by such a value needs a fallback.
 */
export function getTolerantSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  if (!tolerantSchemas.has(schema)) tolerantSchemas.set(schema, relaxSchema(schema));
  return tolerantSchemas.get(schema) as z.ZodType<z.output<Schema>>;
}

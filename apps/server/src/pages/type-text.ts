import type { JsonSchema } from './api-description';

/** A schema written as a TypeScript type, which people and models read faster than JSON Schema. */
export function typeText(schema: JsonSchema, indent = ''): string {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.map((choice) => typeText(choice, indent)).join(' | ');
  const values = schema.const === undefined ? schema.enum : [schema.const];
  if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
  return [schema.type ?? 'unknown']
    .flat()
    .map((type) => {
      if (type === 'array') return `Array<${typeText(schema.items ?? {}, indent)}>`;
      if (type === 'object') return objectText(schema, indent);
      return type === 'integer' ? 'number' : type;
    })
    .join(' | ');
}

function objectText(schema: JsonSchema, indent: string): string {
  const { properties, required = [], additionalProperties: values } = schema;
  if (!properties)
    return `Record<string, ${typeText(typeof values === 'object' ? values : {}, indent)}>`;
  const inner = `${indent}  `;
  const fields = Object.entries(properties).map(([name, field]) => {
    const mark = required.includes(name) ? '' : '?';
    return `${inner}${name}${mark}: ${typeText(field, inner)};${remarks(field)}\n`;
  });
  return `{\n${fields.join('')}${indent}}`;
}

function remarks({ format, maxLength, default: fallback }: JsonSchema): string {
  const notes = [
    format,
    maxLength && `at most ${maxLength} characters`,
    fallback !== undefined && `default ${JSON.stringify(fallback)}`,
  ].filter(Boolean);
  return notes.length > 0 ? ` // ${notes.join(', ')}` : '';
}

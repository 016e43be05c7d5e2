import { readFileSync, writeFileSync } from 'node:fs';
import type { Shape } from '../src/domain/storage/matchesShape';

/** The schemas of the responses that the app stores. */
const SCHEMA_NAMES = [
  'ArabicContent',
  'CalendarEvent',
  'DivineName',
  'GlossaryTerm',
  'GuideItem',
  'LessonSeries',
  'LessonSeriesDetail',
  'NewsItem',
  'Occasion',
  'Pack',
  'Partner',
  'PartnerRequest',
  'ProcedureStep',
  'PublicAnswer',
  'Question',
  'QuizTheme',
  'Surah',
  'SurahSummary',
  'TravelCountry',
];

interface Schema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

const { components } = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
) as { components: { schemas: Record<string, Schema> } };

function getSchema(name: string): Schema {
  const schema = components.schemas[name];
  if (!schema) throw new Error(`server/openapi.json has no schema ${name}`);
  return schema;
}

function convertObject({ properties = {}, required = [] }: Schema): Shape {
  const fields: Record<string, Shape> = {};
  for (const [name, property] of Object.entries(properties)) {
    const shape = convertSchema(property);
    fields[name] = required.includes(name)
      ? shape
      : { anyOf: [shape, 'undefined'] };
  }
  return { fields };
}

function convertSchema(schema: Schema): Shape {
  const { $ref, type, anyOf, items } = schema;
  if ($ref) return convertSchema(getSchema($ref.replace(/.*\//, '')));
  if (schema.enum) return { values: schema.enum };
  if (anyOf) return { anyOf: anyOf.map(convertSchema) };
  if (items && type === 'array') return { items: convertSchema(items) };
  if (Array.isArray(type)) {
    return {
      anyOf: type.map((name) => convertSchema({ ...schema, type: name })),
    };
  }
  switch (type) {
    case 'object':
      return convertObject(schema);
    case 'integer':
      return 'number';
    case 'string':
    case 'number':
    case 'boolean':
    case 'null':
      return type;
    default:
      throw new Error(`Unsupported schema: ${JSON.stringify(schema)}`);
  }
}

const lines = SCHEMA_NAMES.map(
  (name) => `  ${name}: ${JSON.stringify(convertSchema(getSchema(name)))},`,
);
writeFileSync(
  'src/services/api/shapes.generated.ts',
  `// Generated from server/openapi.json by \`npm run generate:api\`. Do not edit.
import type { Shape } from '../../domain/storage/matchesShape';

type SchemaName = ${SCHEMA_NAMES.map((name) => `'${name}'`).join(' | ')};

export const SHAPES: Record<SchemaName, Shape> = {
${lines.join('\n')}
};
`,
);

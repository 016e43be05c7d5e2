import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inspect } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { collectRoutes } from '../src/features/index.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { serverDirectory } from '../src/paths.js';
import {
  createContentIdsModule,
  createHijriMonthNamesModule,
  createProcedureStepsModule,
} from './createAppContent.js';
import * as sharedRules from '../src/sharedRules.js';

async function writeOutput(relativePath: string, text: string): Promise<void> {
  const filePath = path.join(serverDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, text);
}

/** The values of each named enum, against which the app checks what a newer server sends. */
function renderEnumValues(schemas: Record<string, object> = {}): string {
  const lines = Object.entries(schemas).flatMap(([name, schema]) =>
    'enum' in schema ? [`    ${name}: ${JSON.stringify(schema.enum)},`] : [],
  );
  return `export const ENUM_VALUES = {\n${lines.join('\n')}\n} as const;\n`;
}

const openApi = createOpenApiDocument(collectRoutes());
const document = JSON.stringify(openApi, null, 2);
const types =
  COMMENT_HEADER +
  astToString(await generateTypes(document, { defaultNonNullable: false }));

const rules = Object.entries(sharedRules).map(
  ([name, value]) => `export const ${name} = ${inspect(value)};\n`,
);
await writeOutput(
  '../src/domain/api/rules.generated.ts',
  `// Generated from server/src/sharedRules.ts.\n${rules.join('')}`,
);
await writeOutput('openapi.json', `${document}\n`);
await writeOutput(
  '../src/domain/api/schema.generated.ts',
  types + renderEnumValues(openApi.components?.schemas),
);
await writeOutput('admin/src/api/schema.generated.ts', types);
await writeOutput(
  '../src/domain/content/contentIds.generated.ts',
  createContentIdsModule(),
);
await writeOutput(
  '../src/domain/content/procedureSteps.generated.ts',
  createProcedureStepsModule(),
);
await writeOutput(
  '../src/i18n/fr/hijriMonthNames.generated.ts',
  createHijriMonthNamesModule(),
);

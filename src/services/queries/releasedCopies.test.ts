import { launchServices } from '../../../dev/testing/launchServices';
import { createReleasedPhone } from '../../../dev/testing/releasedPhone';
import { components } from '../../../server/openapi.json';

/** By the name in a query key, the schema of its data or of each of its items. */
const SCHEMA_NAMES = {
  arabic: 'ArabicContent',
  calendarEvents: 'CalendarEvent',
  divineNames: 'DivineName',
  glossary: 'GlossaryTerm',
  guide: 'GuideItem',
  invocations: 'Occasion',
  lessons: 'LessonSeries',
  'lessons/id': 'LessonSeriesDetail',
  news: 'NewsItem',
  'pack/id': 'Pack',
  'partnerRequests/id': 'PartnerRequest',
  partners: 'Partner',
  procedures: 'ProcedureStep',
  'questions/id': 'PublicAnswer',
  'questions/id/id': 'Question',
  quiz: 'QuizTheme',
  surahs: 'SurahSummary',
  travel: 'TravelCountry',
};

function resolveSchema(schema) {
  return components.schemas[schema.$ref?.replace(/.*\//, '')] ?? schema;
}

function listMissingFields(value, schema, path) {
  if (typeof value !== 'object' || value === null) return [];
  if (schema.$ref) return listMissingFields(value, resolveSchema(schema), path);
  if (Array.isArray(value)) {
    return value.flatMap((item) =>
      listMissingFields(item, schema.items ?? schema, path),
    );
  }
  const variant = (schema.anyOf ?? schema.oneOf)
    ?.map(resolveSchema)
    .find(
      ({ properties }) =>
        !properties?.type ||
        resolveSchema(properties.type).enum.includes(value.type),
    );
  if (variant) return listMissingFields(value, variant, path);
  return (schema.required ?? []).flatMap((name) =>
    name in value
      ? listMissingFields(
          value[name],
          schema.properties[name],
          `${path}.${name}`,
        )
      : `${path}.${name}`,
  );
}

it('migrates every copy that 1.0.0 stored to the fields of today’s API', async () => {
  const { services } = await launchServices(createReleasedPhone());

  await services.content.revalidate();

  const queryKeys = await services.content.listStoredKeys();
  const missingFields = queryKeys.flatMap((queryKey) => {
    const [, name, ...ids] = queryKey;
    const schemaName = SCHEMA_NAMES[name + '/id'.repeat(ids.length)];
    const data = services.queryClient.getQueryData(queryKey);
    return data
      ? listMissingFields(data, components.schemas[schemaName], schemaName)
      : `all of ${name}`;
  });
  expect(queryKeys).not.toEqual([]);
  expect([...new Set(missingFields)]).toEqual([]);
});

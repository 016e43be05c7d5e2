import type { Operation, Parameter } from '../openApi.js';
import {
  encodeBody,
  JSON_TYPE,
  listMalformedBodies,
  type Body,
} from './bodies.js';
import { createSample, listSlots, type Fields } from './samples.js';
import { listBadJsonValues, listBadTextValues } from './values.js';

export interface ApiRequest {
  url: string;
  body?: Body;
}

export interface BadRequest extends ApiRequest {
  description: string;
  isAcceptable: boolean;
}

/** `encodedValues` holds percent-encoded text, by parameter name. */
function createUrl(
  { routePath, parameters }: Operation,
  fields: Fields,
  encodedValues: Record<string, string> = {},
): string {
  let url = routePath;
  const queryParts = [];
  for (const { name, in: location, required, schema } of parameters) {
    if (!required && !(name in encodedValues)) continue;
    const value =
      encodedValues[name] ??
      encodeURIComponent(String(fields[name] ?? createSample(schema)));
    if (location === 'path') url = url.replace(`{${name}}`, value);
    else queryParts.push(`${name}=${value}`);
  }
  return `${url}?${queryParts.join('&')}`;
}

/** `fields` gives the values that a schema cannot, such as the ids of existing rows. */
export function createValidRequest(
  operation: Operation,
  fields: Fields,
): ApiRequest {
  const { body } = operation;
  return {
    url: createUrl(operation, fields),
    body: body && encodeBody(body.mediaType, createSample(body.schema, fields)),
  };
}

function listBadParameterValues({ name, in: location, schema }: Parameter) {
  const isInPath = location === 'path';
  return [
    ...listBadTextValues(schema).map((badValue) => ({
      ...badValue,
      value: encodeURIComponent(String(badValue.value)),
    })),
    {
      description: 'malformed percent-encoding',
      value: '%E0%A4%A',
      // A query string is decoded leniently, to replacement characters.
      isAcceptable: !isInPath,
    },
    {
      description: isInPath ? 'a parent directory' : 'two values',
      value: isInPath ? '..%2F..' : `1&${name}=2`,
      isAcceptable: false,
    },
  ];
}

function listBadBodies({ body }: Operation, fields: Fields) {
  if (!body) return [];
  const { mediaType, schema } = body;
  const sample = createSample(schema, fields) as Fields;
  const isJson = mediaType === JSON_TYPE;
  const listBadValues = isJson ? listBadJsonValues : listBadTextValues;
  return [
    ...listSlots(schema, sample)
      .filter(({ location }) => isJson || location !== 'body')
      .flatMap((slot) =>
        listBadValues(slot.schema).map((badValue) => ({
          description: `${badValue.description} in ${slot.location}`,
          isAcceptable: badValue.isAcceptable,
          body: encodeBody(mediaType, slot.replace(badValue.value)),
        })),
      ),
    ...Object.entries(listMalformedBodies(mediaType, sample)).map(
      ([description, body]) => ({ description, isAcceptable: false, body }),
    ),
  ];
}

/** Each request differs from the valid one in one place. The order does not depend on `fields`. */
export function listBadRequests(
  operation: Operation,
  fields: Fields,
): BadRequest[] {
  const { url, body } = createValidRequest(operation, fields);
  return [
    ...operation.parameters.flatMap((parameter) =>
      listBadParameterValues(parameter).map((badValue) => ({
        description: `${badValue.description} in ${parameter.in}.${parameter.name}`,
        isAcceptable: badValue.isAcceptable,
        url: createUrl(operation, fields, { [parameter.name]: badValue.value }),
        body,
      })),
    ),
    ...listBadBodies(operation, fields).map((badBody) => ({ ...badBody, url })),
  ];
}

import openApi from '../../openapi.json';
import { requestAs } from './server';

function resolveSchema(schema) {
  return schema.$ref ? openApi.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function listBodyFields(schemaOrReference, path = ['body']) {
  const schema = resolveSchema(schemaOrReference);
  if (schema.oneOf) {
    return schema.oneOf.flatMap(variant => listBodyFields(variant, path));
  }
  return Object.entries(schema.properties ?? {}).flatMap(([name, property]) => [
    { name, path: [...path, name], schema: resolveSchema(property) },
    ...listBodyFields(property, [...path, name]),
  ]);
}

function describeOperation(urlTemplate, method, { operationId, parameters = [], requestBody }) {
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const fields = [
    ...parameters.map(({ name, in: location, schema }) => ({
      name,
      path: [location, name],
      schema: resolveSchema(schema),
    })),
    ...(content ? listBodyFields(content.schema) : []),
  ];
  return {
    operationId,
    method,
    urlTemplate,
    mediaType,
    fields: [...new Map(fields.map(field => [field.path.join('.'), field])).values()],
  };
}

/** Every operation of openapi.json. A field's path starts with `path`, `query` or `body`. */
export const API_OPERATIONS = Object.entries(openApi.paths).flatMap(([urlTemplate, methods]) =>
  Object.entries(methods).map(([method, operation]) =>
    describeOperation(urlTemplate, method, operation),
  ),
);

export function getFieldValue(input, path) {
  return path.reduce((value, name) => value?.[name], input);
}

/** A string `body` is sent unchanged. */
export function sendOperation(merchant, { method, urlTemplate, mediaType }, { path, query, body }) {
  const url = urlTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path[name]));
  const client = requestAs(merchant);
  const request = client[method](url).query(query ?? {});
  if (mediaType !== 'multipart/form-data') {
    return mediaType ? request.type(mediaType).send(body) : request;
  }
  if (typeof body === 'string') {
    return request.type(`${mediaType}; boundary=part`).send(body);
  }
  for (const [name, value] of Object.entries(body)) {
    if (Buffer.isBuffer(value)) {
      request.attach(name, value, 'photo.jpg');
    } else {
      request.field(name, value);
    }
  }
  return request;
}

// The part of JSON Schema that model servers can hold a reply to. llama.cpp ignores ranges on
// `number`, so there are only integers.

export const shape = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

export const text = (maxLength, minLength = 1) => ({ type: 'string', minLength, maxLength });

export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });

export const list = (items, minItems, maxItems) => ({
  type: 'array',
  items,
  minItems,
  maxItems,
  uniqueItems: true,
});

export const oneOf = (values) => ({ enum: values });

export const flag = { type: 'boolean' };

export const orNull = (schema) => ({ anyOf: [schema, { type: 'null' }] });

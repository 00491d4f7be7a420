import { string } from './yup.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** Accepts any UUID version, as Postgres does. yup's uuid() accepts only versions 1 to 5. */
export const uuidField = string().matches(UUID_PATTERN, '${path} must be a UUID');

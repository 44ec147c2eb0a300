import type { components } from './schema';

/** The request and response bodies in server/openapi.json, by name. */
export type ApiSchemas = components['schemas'];

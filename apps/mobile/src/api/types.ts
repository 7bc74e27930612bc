import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];
export type Level = ApiSchemas['Deck']['levels'][number];
export type Visual = ApiSchemas['Visual'];
export type ContentPage = ApiSchemas['ContentPage'];

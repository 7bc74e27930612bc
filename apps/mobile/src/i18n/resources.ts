import { mapValues } from 'es-toolkit/object';

import * as catalogs from './catalogs';

export type Messages = { [Name in keyof typeof catalogs]: (typeof catalogs)[Name]['tr'] };

export const resources = {
  tr: { translation: mapValues({ ...catalogs }, (catalog) => catalog.tr) },
  en: { translation: mapValues({ ...catalogs }, (catalog) => catalog.en) },
};

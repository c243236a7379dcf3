import { defineCatalog } from '../defineCatalog';

export const message = defineCatalog({
  en: { refusals: {} },
  ru: { refusals: {} },
  uz: { refusals: {} },
});

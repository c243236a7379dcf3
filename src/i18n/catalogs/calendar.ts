import { defineCatalog } from '../defineCatalog';

export const calendar = defineCatalog({
  en: { refusals: {} },
  ru: { refusals: {} },
  uz: { refusals: {} },
});

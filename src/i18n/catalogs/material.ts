import { defineCatalog } from '../defineCatalog';

export const material = defineCatalog({
  en: { refusals: {} },
  ru: { refusals: {} },
  uz: { refusals: {} },
});

import { defineCatalog } from '../defineCatalog';

export const center = defineCatalog({
  en: { refusals: {} },
  ru: { refusals: {} },
  uz: { refusals: {} },
});

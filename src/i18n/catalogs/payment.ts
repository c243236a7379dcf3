import { defineCatalog } from '../defineCatalog';

export const payment = defineCatalog({
  en: { refusals: {} },
  ru: { refusals: {} },
  uz: { refusals: {} },
});

import type { Language } from './language';

const NO_BREAK_SPACE = '\u00A0';

const CURRENCY_NAMES: Record<Language, string> = { en: "so'm", uz: "so'm", ru: 'сум' };

/** Formats whole so'm with non-breaking group separators: `1 200 000 so'm`. */
export function formatMoney(amount: number, language: Language): string {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const sign = amount < 0 ? '−' : '';
  return `${sign}${digits}${NO_BREAK_SPACE}${CURRENCY_NAMES[language]}`;
}

import type { Language } from '../../domain/language';
import type { RefusalReason } from '../../domain/refusal';
import { auth } from './catalogs/auth';
import { booking } from './catalogs/booking';
import { common } from './catalogs/common';
import { family } from './catalogs/family';
import { membership } from './catalogs/membership';
import { more } from './catalogs/more';
import { notice } from './catalogs/notice';
import { pass } from './catalogs/pass';
import { schedule } from './catalogs/schedule';

export function collectTexts<L extends Language>(language: L) {
  return {
    common: common[language],
    auth: auth[language],
    family: family[language],
    schedule: schedule[language],
    booking: booking[language],
    membership: membership[language],
    pass: pass[language],
    notice: notice[language],
    more: more[language],
    refusal: {
      ...common[language].refusals,
      ...auth[language].refusals,
      ...family[language].refusals,
      ...booking[language].ineligibility,
      ...booking[language].refusals,
    } satisfies Record<RefusalReason, string>,
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof collectTexts<'en'>> };
  }
}

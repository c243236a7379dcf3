import type { Language } from '../../domain/language';
import type { RefusalReason } from '../../domain/refusal';
import { adults } from './catalogs/adults';
import { auth } from './catalogs/auth';
import { booking } from './catalogs/booking';
import { calendar } from './catalogs/calendar';
import { center } from './catalogs/center';
import { common } from './catalogs/common';
import { family } from './catalogs/family';
import { material } from './catalogs/material';
import { membership } from './catalogs/membership';
import { message } from './catalogs/message';
import { more } from './catalogs/more';
import { notice } from './catalogs/notice';
import { pass } from './catalogs/pass';
import { payment } from './catalogs/payment';
import { privacy } from './catalogs/privacy';
import { review } from './catalogs/review';
import { schedule } from './catalogs/schedule';
import { staff } from './catalogs/staff';
import { teacher } from './catalogs/teacher';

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
    payment: payment[language],
    center: center[language],
    material: material[language],
    calendar: calendar[language],
    message: message[language],
    teacher: teacher[language],
    review: review[language],
    staff: staff[language],
    adults: adults[language],
    privacy: privacy[language],
    more: more[language],
    refusal: {
      ...common[language].refusals,
      ...auth[language].refusals,
      ...family[language].refusals,
      ...adults[language].refusals,
      ...booking[language].ineligibility,
      ...booking[language].refusals,
      ...payment[language].refusals,
      ...center[language].refusals,
      ...material[language].refusals,
      ...message[language].refusals,
    } satisfies Record<RefusalReason, string>,
  };
}

type RemovePluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type KeyPaths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? RemovePluralSuffix<Key>
    : `${Key}.${KeyPaths<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = KeyPaths<ReturnType<typeof collectTexts<'en'>>>;

/** Replaces i18next's own key types, which exceed the compiler's depth limit on this many keys. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

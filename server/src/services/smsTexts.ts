import type { Language } from '../../../domain/language';

interface SmsTexts {
  formatSignInCode(code: string): string;
  formatReminder(childNames: string, title: string, time: string): string;
}

/** Operators in Uzbekistan deliver only approved texts, so a change here needs a new approval. */
export const SMS_TEXTS: Record<Language, SmsTexts> = {
  en: {
    formatSignInCode: code =>
      `Your code to sign in to the Doira app: ${code}. Do not share it.`,
    formatReminder: (childNames, title, time) =>
      `Doira: ${title} starts at ${time}. See you there, ${childNames}!`,
  },
  ru: {
    formatSignInCode: code =>
      `Код для входа в приложение Doira: ${code}. Никому его не сообщайте.`,
    formatReminder: (childNames, title, time) =>
      `Doira: «${title}» начнётся в ${time}. ${childNames}, до встречи!`,
  },
  uz: {
    formatSignInCode: code =>
      `Doira ilovasiga kirish kodi: ${code}. Uni hech kimga bermang.`,
    formatReminder: (childNames, title, time) =>
      `Doira: ${title} soat ${time} da boshlanadi. ${childNames}, kutamiz!`,
  },
};

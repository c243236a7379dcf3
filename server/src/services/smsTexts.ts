import type { Language } from '../../../domain/language';

interface SmsTexts {
  formatSignInCode(code: string): string;
  formatReminder(childNames: string, title: string, time: string): string;
  formatWaitlistBooking(childName: string, title: string, time: string): string;
  formatOpenPlace(childName: string, title: string, time: string): string;
  formatInvitation(inviterPhone: string): string;
}

/** Operators in Uzbekistan deliver only approved texts, so a change here needs a new approval. */
export const SMS_TEXTS: Record<Language, SmsTexts> = {
  en: {
    formatSignInCode: code => `Your code to sign in to the Doira app: ${code}. Do not share it.`,
    formatReminder: (childNames, title, time) =>
      `Doira: ${title} starts at ${time}. See you there, ${childNames}!`,
    formatWaitlistBooking: (childName, title, time) =>
      `Doira: a place opened, and ${childName} is now booked for ${title}, ${time}. You can cancel in the app.`,
    formatOpenPlace: (childName, title, time) =>
      `Doira: a place opened in ${title}, ${time}. Book ${childName} in the app if you still want it.`,
    formatInvitation: inviterPhone =>
      `Doira: ${inviterPhone} invited you to their family. Sign in to the Doira app within 7 days to accept.`,
  },
  ru: {
    formatSignInCode: code => `Код для входа в приложение Doira: ${code}. Никому его не сообщайте.`,
    formatReminder: (childNames, title, time) =>
      `Doira: «${title}» начнётся в ${time}. ${childNames}, до встречи!`,
    formatWaitlistBooking: (childName, title, time) =>
      `Doira: освободилось место. ${childName}: есть запись на «${title}», ${time}. Отменить можно в приложении.`,
    formatOpenPlace: (childName, title, time) =>
      `Doira: освободилось место на «${title}», ${time}. Если ${childName} придёт, запишитесь в приложении.`,
    formatInvitation: inviterPhone =>
      `Doira: ${inviterPhone} приглашает вас в свою семью. Чтобы принять, войдите в приложение Doira в течение 7 дней.`,
  },
  uz: {
    formatSignInCode: code => `Doira ilovasiga kirish kodi: ${code}. Uni hech kimga bermang.`,
    formatReminder: (childNames, title, time) =>
      `Doira: ${title} soat ${time} da boshlanadi. ${childNames}, kutamiz!`,
    formatWaitlistBooking: (childName, title, time) =>
      `Doira: joy ochildi, ${childName} ${title} darsiga yozildi, ${time}. Ilovada bekor qilish mumkin.`,
    formatOpenPlace: (childName, title, time) =>
      `Doira: ${title} darsida joy ochildi, ${time}. ${childName} kelsa, ilovada yoziling.`,
    formatInvitation: inviterPhone =>
      `Doira: ${inviterPhone} sizni oilasiga taklif qildi. Qabul qilish uchun 7 kun ichida Doira ilovasiga kiring.`,
  },
};

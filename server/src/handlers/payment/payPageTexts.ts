import type { Language } from '../../../../domain/language';
import type { InvoiceState } from '../../../../domain/payment/invoice';

interface PayPageTexts {
  title: string;
  notFound: string;
  noProviders: string;
  states: Record<InvoiceState, string>;
  formatTerms(classes: number, validDays: number): string;
  formatPayAction(providerName: string): string;
  formatDeadline(dateTime: string): string;
}

export const PAY_PAGE_TEXTS: Record<Language, PayPageTexts> = {
  en: {
    title: 'Pay for classes',
    notFound: 'This link does not work. Please ask for a new one.',
    noProviders: 'Online payment is not available. Please call the center.',
    states: {
      pending: 'Waiting for payment',
      held: 'A payment is in progress. This page updates by itself.',
      failed: 'The last payment did not go through. You can try again.',
      paid: 'Paid. Thank you!',
      refunded: 'This payment was refunded.',
      cancelled: 'This invoice was cancelled.',
      expired: 'This link has expired. Please ask for a new one.',
    },
    formatTerms: (classes, validDays) => `Classes: ${classes} · Days: ${validDays}`,
    formatPayAction: providerName => `Pay with ${providerName}`,
    formatDeadline: dateTime => `The link works until ${dateTime}, Tashkent time.`,
  },
  ru: {
    title: 'Оплата занятий',
    notFound: 'Эта ссылка не работает. Попросите новую.',
    noProviders: 'Онлайн-оплата недоступна. Позвоните в центр.',
    states: {
      pending: 'Ожидает оплаты',
      held: 'Идёт оплата. Страница обновится сама.',
      failed: 'Последний платёж не прошёл. Можно попробовать снова.',
      paid: 'Оплачено. Спасибо!',
      refunded: 'Деньги по этому счёту возвращены.',
      cancelled: 'Этот счёт отменён.',
      expired: 'Срок ссылки истёк. Попросите новую.',
    },
    formatTerms: (classes, validDays) => `Занятий: ${classes} · Дней: ${validDays}`,
    formatPayAction: providerName => `Оплатить через ${providerName}`,
    formatDeadline: dateTime => `Ссылка действует до ${dateTime} по Ташкенту.`,
  },
  uz: {
    title: 'Darslar uchun toʻlov',
    notFound: 'Bu havola ishlamaydi. Yangisini soʻrang.',
    noProviders: 'Onlayn toʻlov ishlamayapti. Markazga qoʻngʻiroq qiling.',
    states: {
      pending: 'Toʻlov kutilmoqda',
      held: 'Toʻlov bajarilmoqda. Sahifa oʻzi yangilanadi.',
      failed: 'Oxirgi toʻlov oʻtmadi. Qayta urinib koʻrishingiz mumkin.',
      paid: 'Toʻlandi. Rahmat!',
      refunded: 'Bu toʻlov qaytarilgan.',
      cancelled: 'Bu hisob bekor qilingan.',
      expired: 'Havola muddati tugagan. Yangisini soʻrang.',
    },
    formatTerms: (classes, validDays) => `${classes} ta dars · ${validDays} kun`,
    formatPayAction: providerName => `${providerName} orqali toʻlash`,
    formatDeadline: dateTime => `Havola Toshkent vaqti bilan ${dateTime} gacha ishlaydi.`,
  },
};

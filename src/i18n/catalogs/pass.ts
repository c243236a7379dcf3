import { defineCatalog } from '../defineCatalog';

export const pass = defineCatalog({
  en: {
    title: 'Pass',
    hint: 'Show it at the front desk',
    nextClass: 'Next class',
    codeLabel: 'QR pass for {{name}}',
    worksOfflineUntil: 'Works offline until {{time, lowercase}}',
    connectToRefresh: 'Connect to refresh pass',
  },
  ru: {
    title: 'Пропуск',
    hint: 'Покажите его администратору',
    nextClass: 'Ближайшее занятие',
    codeLabel: 'QR-пропуск: {{name}}',
    worksOfflineUntil: 'Работает без интернета. Срок: {{time, lowercase}}',
    connectToRefresh: 'Подключитесь, чтобы обновить пропуск',
  },
  uz: {
    title: 'Ruxsatnoma',
    hint: 'Administratorga koʻrsating',
    nextClass: 'Keyingi dars',
    codeLabel: '{{name}} uchun QR ruxsatnoma',
    worksOfflineUntil: 'Internetsiz ishlaydi. Muddati: {{time, lowercase}}',
    connectToRefresh: 'Yangilash uchun internetga ulaning',
  },
});

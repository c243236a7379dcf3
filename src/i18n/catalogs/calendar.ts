import { defineCatalog } from '../defineCatalog';

export const calendar = defineCatalog({
  en: {
    title: 'Calendar',
    heading: 'Classes in your own calendar',
    followsChanges:
      'New bookings, moves and cancellations appear when your calendar next refreshes.',
    hasAlarm: 'Each class has our address and an alert 2 hours before.',
    showsInitial: "It shows your child's initial, never the name.",
    add: 'Add to my calendar',
    share: 'Share the link',
    privateLink: 'Your private link',
    active: 'On',
    privacyHint:
      'Anyone who has the link can see when and where your classes are. Share it only with people you trust.',
    iosHint: 'To get the alerts, leave them on when your iPhone subscribes.',
    androidHint:
      'Google Calendar can take a day to refresh and uses its own alert settings. If it does not offer to add the classes, paste the link at calendar.google.com under “Other calendars”, “From URL”.',
    revoke: 'Turn off the link',
    revokeTitle: 'Turn off this link?',
    revokeMessage:
      'Every calendar that uses it will stop updating, so remove Doira from yours. You can make a new link at any time.',
    revokeConfirm: 'Turn off',
  },
  ru: {
    title: 'Календарь',
    heading: 'Занятия в вашем календаре',
    followsChanges: 'Новые записи, переносы и отмены появятся, когда календарь обновится.',
    hasAlarm: 'У каждого занятия есть наш адрес и напоминание за 2 часа.',
    showsInitial: 'Вместо имени ребёнка видна только первая буква.',
    add: 'Добавить в календарь',
    share: 'Поделиться ссылкой',
    privateLink: 'Ваша личная ссылка',
    active: 'Включена',
    privacyHint:
      'Любой, у кого есть ссылка, увидит время и место ваших занятий. Отправляйте её только тем, кому доверяете.',
    iosHint: 'Чтобы получать напоминания, не отключайте их при подписке на iPhone.',
    androidHint:
      'Google Календарь может обновляться до суток и напоминает по своим настройкам. Если он не предложил добавить занятия, вставьте ссылку на calendar.google.com: «Другие календари», «Добавить по URL».',
    revoke: 'Отключить ссылку',
    revokeTitle: 'Отключить эту ссылку?',
    revokeMessage:
      'Все календари с этой ссылкой перестанут обновляться, поэтому удалите Doira из своего. Новую ссылку можно создать в любое время.',
    revokeConfirm: 'Отключить',
  },
  uz: {
    title: 'Taqvim',
    heading: 'Darslar oʻz taqvimingizda',
    followsChanges: 'Yangi, koʻchirilgan va bekor qilingan darslar taqvim yangilanganda aks etadi.',
    hasAlarm: 'Har bir darsda manzilimiz va 2 soat oldingi eslatma bor.',
    showsInitial: 'Farzandingiz ismining faqat bosh harfi koʻrinadi.',
    add: 'Taqvimimga qoʻshish',
    share: 'Havolani ulashish',
    privateLink: 'Shaxsiy havolangiz',
    active: 'Yoqilgan',
    privacyHint:
      'Havolaga ega har kim darslaringiz vaqti va joyini koʻra oladi. Uni faqat ishongan odamlaringizga yuboring.',
    iosHint: 'Eslatmalar kelishi uchun iPhoneʼda obuna boʻlayotganda ularni oʻchirmang.',
    androidHint:
      'Google Taqvim bir kungacha kechikib yangilanishi mumkin va oʻz sozlamalari boʻyicha eslatadi. U darslarni qoʻshishni taklif qilmasa, havolani calendar.google.com saytidagi «Boshqa taqvimlar» boʻlimiga URL orqali qoʻshing.',
    revoke: 'Havolani oʻchirish',
    revokeTitle: 'Bu havola oʻchirilsinmi?',
    revokeMessage:
      'Unga ulangan barcha taqvimlar yangilanmay qoladi, shuning uchun Doirani taqvimingizdan olib tashlang. Istalgan vaqtda yangi havola yaratishingiz mumkin.',
    revokeConfirm: 'Oʻchirish',
  },
});

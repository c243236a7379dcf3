import { defineCatalog } from '../defineCatalog';

export const privacy = defineCatalog({
  en: {
    title: 'Privacy',
    menuTitle: 'Privacy and account',
    consentTitle: "Your family's data",
    consent:
      'To book classes and take payments, the center stores your number and what you enter about your children, and shares it with its CRM. You can delete your account at any time.',
    agree: 'I agree',
    read: 'Read what is kept',
    kept: {
      title: 'What we keep',
      text: "Your phone number, name, language and optional email. Each child's name, birth date, avatar and your notes. Bookings, visits, memberships, invoices, reviews, messages, and the numbers of adults you invite. We never see your card details.",
    },
    visibility: {
      title: 'Who sees it',
      text: 'The front desk sees your contact details, children, bookings, payments and reviews. A teacher sees the name and age of the children in their class, your reviews and messages to them, and your notes only while you share them. Other families see nothing about you.',
    },
    processors: {
      title: 'Who processes it',
      text: "The data is stored in Google Firebase and in the center's CRM. The center's SMS provider gets your number and the texts we send. Payme and Click get the invoice number, package and amount. The map comes from Google Maps. There is no advertising or analytics.",
    },
    phone: {
      title: 'On your phone',
      text: "The app keeps a copy of your family's data so that it works offline, and removes it when you sign out. Your position is used only on the phone, to show the distance to the center. The camera is used only by staff, to scan passes.",
    },
    deletion: {
      title: 'Deleting your account',
      text: "Deleting cancels your future bookings and removes your data from the app. Paid invoices stay for the accounts, without names. The center's own records, in its CRM and class registers, stay until you ask the front desk to remove them.",
    },
    deleteAccount: 'Delete my account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'Your data will be removed from the app for good. Unused classes stay with the center.',
  },
  ru: {
    title: 'Конфиденциальность',
    menuTitle: 'Данные и аккаунт',
    consentTitle: 'Данные вашей семьи',
    consent:
      'Чтобы записывать на занятия и принимать оплату, центр хранит ваш номер и сведения о детях и передаёт их в свою CRM. Аккаунт можно удалить в любой момент.',
    agree: 'Соглашаюсь',
    read: 'Что именно хранится',
    kept: {
      title: 'Что мы храним',
      text: 'Ваш номер телефона, имя, язык и, по желанию, почту. Имя, дату рождения и аватар каждого ребёнка, ваши заметки. Записи, посещения, абонементы, счета, отзывы, сообщения и номера приглашённых взрослых. Данные карты мы не видим.',
    },
    visibility: {
      title: 'Кто это видит',
      text: 'Администраторы видят ваши контакты, детей, записи, платежи и отзывы. Педагог видит имена и возраст детей своей группы, ваши отзывы и сообщения ему, а заметки — только пока вы их показываете. Другие семьи ничего о вас не видят.',
    },
    processors: {
      title: 'Кто обрабатывает данные',
      text: 'Данные хранятся в Google Firebase и в CRM центра. SMS-оператор центра получает ваш номер и тексты сообщений. Payme и Click получают номер счёта, название абонемента и сумму. Карту показывает Google Maps. Рекламы и аналитики нет.',
    },
    phone: {
      title: 'На вашем телефоне',
      text: 'Приложение хранит копию данных семьи, чтобы работать без интернета, и удаляет её при выходе. Геопозиция используется только на телефоне, чтобы показать расстояние до центра. Камера нужна только администраторам для сканирования пропусков.',
    },
    deletion: {
      title: 'Удаление аккаунта',
      text: 'При удалении будущие записи отменяются, а ваши данные удаляются из приложения. Оплаченные счета остаются для учёта, но без имён. Собственные данные центра в CRM и журналах занятий остаются, пока вы не попросите администратора удалить их.',
    },
    deleteAccount: 'Удалить аккаунт',
    deleteTitle: 'Удалить аккаунт?',
    deleteMessage:
      'Ваши данные будут навсегда удалены из приложения. Неиспользованные занятия останутся в центре.',
  },
  uz: {
    title: 'Maxfiylik',
    menuTitle: 'Maxfiylik va akkaunt',
    consentTitle: 'Oilangiz maʼlumotlari',
    consent:
      'Darsga yozish va toʻlov qabul qilish uchun markaz raqamingiz va bolalaringiz haqidagi maʼlumotlarni saqlaydi hamda oʻz CRM tizimiga uzatadi. Akkauntni istalgan vaqtda oʻchirish mumkin.',
    agree: 'Roziman',
    read: 'Nimalar saqlanadi',
    kept: {
      title: 'Nimalarni saqlaymiz',
      text: 'Telefon raqamingiz, ismingiz, til va ixtiyoriy e-pochta. Har bir bolaning ismi, tugʻilgan sanasi, avatari va izohlaringiz. Yozuvlar, tashriflar, abonementlar, hisoblar, fikrlar, xabarlar va siz taklif qilgan kattalarning raqamlari. Karta maʼlumotlaringizni koʻrmaymiz.',
    },
    visibility: {
      title: 'Kim koʻradi',
      text: 'Administratorlar aloqa maʼlumotlaringiz, bolalaringiz, yozuvlar, toʻlovlar va fikrlarni koʻradi. Oʻqituvchi oʻz guruhidagi bolalarning ismi va yoshini, unga yozgan fikr va xabarlaringizni, izohlarni esa faqat siz ruxsat berganingizda koʻradi. Boshqa oilalar siz haqingizda hech narsa koʻrmaydi.',
    },
    processors: {
      title: 'Kim qayta ishlaydi',
      text: 'Maʼlumotlar Google Firebase va markazning CRM tizimida saqlanadi. Markazning SMS provayderi raqamingiz va xabar matnini oladi. Payme va Click hisob raqami, abonement nomi va summani oladi. Xaritani Google Maps koʻrsatadi. Reklama va tahlil yoʻq.',
    },
    phone: {
      title: 'Telefoningizda',
      text: 'Ilova internetsiz ishlashi uchun oila maʼlumotlari nusxasini saqlaydi va chiqqaningizda oʻchiradi. Joylashuvingiz faqat telefonda, markazgacha masofani koʻrsatish uchun ishlatiladi. Kameradan faqat xodimlar ruxsatnomani oʻqish uchun foydalanadi.',
    },
    deletion: {
      title: 'Akkauntni oʻchirish',
      text: 'Oʻchirishda kelgusi yozuvlar bekor qilinadi va maʼlumotlaringiz ilovadan oʻchiriladi. Toʻlangan hisoblar ismlarsiz saqlanadi. Markazning CRM va dars jurnallaridagi yozuvlari administratordan oʻchirishni soʻraguningizcha qoladi.',
    },
    deleteAccount: 'Akkauntimni oʻchirish',
    deleteTitle: 'Akkauntingiz oʻchirilsinmi?',
    deleteMessage:
      'Maʼlumotlaringiz ilovadan butunlay oʻchiriladi. Ishlatilmagan darslar markazda saqlanadi.',
  },
});

import { defineCatalog } from '../defineCatalog';

export const review = defineCatalog({
  en: {
    title: 'Rate visit',
    prompt: 'How was the class?',
    yourReview: 'Your review',
    teacher: 'Teacher',
    lesson: 'Lesson',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    chooseStars: 'Choose from 1 to 5 stars.',
    comment: 'Comment (optional)',
    commentTooLong:
      'A comment can have up to {{maxLength}} characters. Yours has {{length}}.',
    visibilityHint:
      'The teacher sees your review. You can change it for 24 hours.',
    send: 'Send review',
    saveChanges: 'Save changes',
    noLongerEditable:
      'Only its author can change a review, and only for 24 hours.',
    notRatable: 'This visit cannot be rated',
  },
  ru: {
    title: 'Оценить занятие',
    prompt: 'Как прошло занятие?',
    yourReview: 'Ваш отзыв',
    teacher: 'Педагог',
    lesson: 'Занятие',
    stars_one: '{{count}} звезда',
    stars_few: '{{count}} звезды',
    stars_many: '{{count}} звёзд',
    stars_other: '{{count}} звезды',
    chooseStars: 'Поставьте от 1 до 5 звёзд.',
    comment: 'Комментарий (необязательно)',
    commentTooLong:
      'В комментарии может быть до {{maxLength}} символов. Сейчас {{length}}.',
    visibilityHint:
      'Отзыв увидит педагог. Изменить его можно в течение 24 часов.',
    send: 'Отправить отзыв',
    saveChanges: 'Сохранить изменения',
    noLongerEditable:
      'Изменить отзыв может только автор и только в течение 24 часов.',
    notRatable: 'Это занятие нельзя оценить',
  },
  uz: {
    title: 'Darsni baholash',
    prompt: 'Dars qanday oʻtdi?',
    yourReview: 'Sizning fikringiz',
    teacher: 'Oʻqituvchi',
    lesson: 'Dars',
    stars_one: '{{count}} yulduz',
    stars_other: '{{count}} yulduz',
    chooseStars: '1 dan 5 gacha yulduz tanlang.',
    comment: 'Izoh (ixtiyoriy)',
    commentTooLong:
      'Izoh {{maxLength}} belgidan oshmasligi kerak. Hozir {{length}} ta.',
    visibilityHint:
      'Fikringizni oʻqituvchi koʻradi. Uni 24 soat ichida oʻzgartirish mumkin.',
    send: 'Fikrni yuborish',
    saveChanges: 'Oʻzgarishlarni saqlash',
    noLongerEditable:
      'Fikrni faqat muallifi va faqat 24 soat ichida oʻzgartira oladi.',
    notRatable: 'Bu darsni baholab boʻlmaydi',
  },
});

import { defineCatalog } from '../defineCatalog';

export const adults = defineCatalog({
  en: {
    title: 'Other adults',
    emptyTitle: 'Share the trips to class',
    emptyHint: 'Invite a co-parent, a grandparent or a nanny. They use their own phone.',
    invite: 'Invite an adult',
    phoneHint: 'They have 7 days to sign in with this number and accept.',
    whatTheyCanDo: 'What they can do',
    send: 'Send invitation',
    access: {
      coparent: 'Co-parent',
      carer: 'Carer',
    },
    accessHints: {
      coparent: 'Sees everything; books, cancels and pays',
      carer: 'Sees only passes and upcoming classes',
    },
    invitedUntil: 'Invited until {{date}}',
    expired: 'Invitation expired',
    youAreInvited: 'You are invited to a family',
    yourFamily: 'You are in this family',
    accept: 'Join the family',
    revoke: {
      action: 'Remove access',
      title: 'Remove access for {{name, nonBreaking}}?',
      message: 'This number will no longer see your children, classes or passes.',
    },
    decline: {
      action: 'Decline',
      title: 'Decline this invitation?',
      message: 'The invitation will be removed.',
    },
    leave: {
      action: 'Leave the family',
      title: 'Leave this family?',
      message: "You will no longer see this family's children, classes or passes.",
    },
    refusals: {
      already_in_family: 'This number is already in your family.',
      too_many_adults: 'A family can have up to 5 other adults. Remove one first.',
      invitation_not_found: 'This invitation no longer exists.',
      invitation_expired: 'This invitation has expired. Ask for a new one.',
      has_own_family: 'A number can belong to one family, and yours already has one.',
    },
  },
  ru: {
    title: 'Другие взрослые',
    emptyTitle: 'Водите на занятия вместе',
    emptyHint: 'Пригласите второго родителя, бабушку или няню. Они войдут со своего телефона.',
    invite: 'Пригласить взрослого',
    phoneHint: 'В течение 7 дней нужно войти с этим номером и принять приглашение.',
    whatTheyCanDo: 'Что будет доступно',
    send: 'Отправить приглашение',
    access: {
      coparent: 'Второй родитель',
      carer: 'Сопровождающий',
    },
    accessHints: {
      coparent: 'Видит всё, записывает, отменяет и оплачивает',
      carer: 'Видит только пропуска и ближайшие занятия',
    },
    invitedUntil: 'Приглашение до {{date}}',
    expired: 'Приглашение истекло',
    youAreInvited: 'Вас приглашают в семью',
    yourFamily: 'Вы в этой семье',
    accept: 'Присоединиться',
    revoke: {
      action: 'Закрыть доступ',
      title: 'Закрыть доступ для {{name, nonBreaking}}?',
      message: 'Этот номер больше не увидит ваших детей, занятия и пропуска.',
    },
    decline: {
      action: 'Отклонить',
      title: 'Отклонить приглашение?',
      message: 'Приглашение будет удалено.',
    },
    leave: {
      action: 'Выйти из семьи',
      title: 'Выйти из семьи?',
      message: 'Вы больше не увидите детей, занятия и пропуска этой семьи.',
    },
    refusals: {
      already_in_family: 'Этот номер уже в вашей семье.',
      too_many_adults:
        'В семье может быть до 5 других взрослых. Сначала закройте доступ одному из них.',
      invitation_not_found: 'Этого приглашения больше нет.',
      invitation_expired: 'Приглашение истекло. Попросите новое.',
      has_own_family: 'Номер может относиться только к одной семье, а у вашего она уже есть.',
    },
  },
  uz: {
    title: 'Boshqa kattalar',
    emptyTitle: 'Darsga birga olib boring',
    emptyHint:
      'Turmush oʻrtogʻingiz, buvi yoki enagani taklif qiling. Ular oʻz telefonidan kiradi.',
    invite: 'Taklif qilish',
    phoneHint: '7 kun ichida shu raqam bilan kirib, taklifni qabul qilishi kerak.',
    whatTheyCanDo: 'Nimalar qila oladi',
    send: 'Taklifni yuborish',
    access: {
      coparent: 'Ota yoki ona',
      carer: 'Hamroh',
    },
    accessHints: {
      coparent: 'Hammasini koʻradi, yozadi, bekor qiladi va toʻlaydi',
      carer: 'Faqat ruxsatnoma va kelgusi darslarni koʻradi',
    },
    invitedUntil: 'Taklif {{date}}gacha',
    expired: 'Taklif muddati tugagan',
    youAreInvited: 'Sizni oilaga taklif qilishdi',
    yourFamily: 'Siz shu oiladasiz',
    accept: 'Oilaga qoʻshilish',
    revoke: {
      action: 'Ruxsatni bekor qilish',
      title: '{{name, nonBreaking}} ruxsati bekor qilinsinmi?',
      message: 'Bu raqam endi bolalaringiz, darslar va ruxsatnomalarni koʻrmaydi.',
    },
    decline: {
      action: 'Rad etish',
      title: 'Taklif rad etilsinmi?',
      message: 'Taklif oʻchiriladi.',
    },
    leave: {
      action: 'Oiladan chiqish',
      title: 'Oiladan chiqasizmi?',
      message: 'Endi bu oilaning bolalari, darslari va ruxsatnomalarini koʻrmaysiz.',
    },
    refusals: {
      already_in_family: 'Bu raqam allaqachon oilangizda.',
      too_many_adults:
        'Oilaga koʻpi bilan 5 kishini taklif qilish mumkin. Avval birining ruxsatini bekor qiling.',
      invitation_not_found: 'Bu taklif endi mavjud emas.',
      invitation_expired: 'Taklif muddati tugagan. Yangisini soʻrang.',
      has_own_family: 'Raqam faqat bitta oilaga tegishli boʻladi, sizda esa oila bor.',
    },
  },
});

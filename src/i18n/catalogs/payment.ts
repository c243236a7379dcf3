import { defineCatalog } from '../defineCatalog';

export const payment = defineCatalog({
  en: {
    packages: 'Packages',
    noPackages: 'No packages on sale',
    noPackagesHint: 'Please ask at the front desk.',
    classes_one: '{{count}} class',
    classes_other: '{{count}} classes',
    pricePerClass: '{{price}} per class',
    payWith: 'Pay with {{provider}}',
    otherWays: 'Other ways to pay',
    share: 'Share for payment',
    shareText:
      'Could you pay for the classes? {{packageTitle}}, {{amount}}. Payme or Click, no app needed: {{link}}',
    askManager: 'Ask a manager',
    requestSent: 'Request sent. A manager will call you.',
    requestDone: 'Answered',
    requestOpen: 'Waiting for a manager',
    invoice: 'Invoice',
    states: {
      pending: 'Waiting for payment',
      held: 'Payment in progress',
      failed: 'Payment failed',
      paid: 'Paid',
      refunded: 'Refunded',
      cancelled: 'Cancelled',
      expired: 'Expired',
    },
    hints: {
      pending: 'Pay now, or send the link to someone else. They need no app.',
      held: 'Waiting for {{provider}} to confirm. If that payment is left unfinished, you can pay again in {{duration}} at the latest.',
      failed: 'The last payment did not go through. You can try again.',
      paid: 'Thank you! The package has been added.',
      refunded:
        'The money went back to the card. The package and the bookings that needed it were cancelled.',
      cancelled: 'This invoice can no longer be paid.',
      expired: 'This invoice was not paid within 24 hours.',
    },
    validFromPayment: '{{days}} from the day of payment',
    timeLeft: '{{duration}} left to pay',
    receipt: 'Tax receipt',
    refundReceipt: 'Refund receipt',
    cancel: 'Cancel invoice',
    cancelTitle: 'Cancel this invoice?',
    cancelMessage: 'A link that you shared will stop working.',
    keep: 'Keep it',
    noPayments: 'No payments yet',
    noPaymentsHint:
      'Your invoices, receipts and requests to a manager will be here.',
    inbox: {
      title: 'Inbox',
      noRequests: 'No open requests',
      noRequestsHint:
        'When a parent taps “Ask a manager”, the request appears here.',
      noPaymentsHint: 'Payments through Payme and Click appear here.',
      waiting: 'Waiting {{duration}}',
      call: 'Call {{phone}}',
      deletedAccount: 'Deleted account',
      markDone: 'Mark done',
      markDoneHint:
        'This adds no package. Enter the sale in the CRM first, and the family will see it at once.',
      note: 'Note for the parent',
      noteTooLong: 'Use at most {{count}} characters.',
      transaction: '{{provider}} transaction {{transactionId}}',
      notInCrm:
        'Not in the CRM yet. We keep sending it, so do not enter it by hand.',
      flags: {
        failure_after_payment:
          'Click reported a failure after confirming payment {{transactionId}}. Check in its cabinet that the money arrived.',
        refund_refused:
          'Payme asked to refund {{transactionId}}. That was refused, because a class was used or the account is deleted.',
        reversal_failed:
          'Click has not confirmed returning payment {{transactionId}}. Check in its cabinet, and return the money there if needed.',
      },
      resolve: 'Mark as handled',
      resolveMessage:
        'The warning will go, and an unconfirmed refund will not be sent again.',
      refund: 'Refund',
      refundTitle: 'Refund {{amount}}?',
      refundMessage:
        'The money goes back to the card. The package and the bookings that need it are cancelled.',
      paymeRefundHint: 'To refund, use the Payme cabinet.',
    },
    refusals: {
      package_not_found: 'This package is no longer on sale.',
      invoice_not_found: 'This invoice was not found.',
      invoice_paid: 'This invoice is already paid.',
      payment_in_progress:
        'A payment is in progress. Please try again once it has finished.',
      provider_unavailable:
        'This way to pay is not available. Please choose another.',
      not_refundable: 'This payment cannot be refunded from the app.',
      class_used:
        'A class from this package has been used, so it cannot be refunded here.',
      reversal_refused:
        'Click refused the refund. The family keeps the package.',
      reversal_unconfirmed:
        'Click is not answering. We will keep sending the refund.',
      request_closed: 'This request has already been answered or withdrawn.',
    },
  },
  ru: {
    packages: 'Абонементы',
    noPackages: 'Абонементов в продаже нет',
    noPackagesHint: 'Обратитесь к администратору.',
    classes_one: '{{count}} занятие',
    classes_few: '{{count}} занятия',
    classes_many: '{{count}} занятий',
    classes_other: '{{count}} занятия',
    pricePerClass: 'по {{price}}',
    payWith: 'Оплатить через {{provider}}',
    otherWays: 'Другие способы',
    share: 'Отправить на оплату',
    shareText:
      'Сможете оплатить занятия? {{packageTitle}}, {{amount}}. Payme или Click, приложение не нужно: {{link}}',
    askManager: 'Через менеджера',
    requestSent: 'Заявка отправлена. Менеджер вам позвонит.',
    requestDone: 'Есть ответ',
    requestOpen: 'Ждёт менеджера',
    invoice: 'Счёт',
    states: {
      pending: 'Ожидает оплаты',
      held: 'Идёт оплата',
      failed: 'Платёж не прошёл',
      paid: 'Оплачен',
      refunded: 'Возврат',
      cancelled: 'Отменён',
      expired: 'Срок истёк',
    },
    hints: {
      pending:
        'Оплатите сами или отправьте ссылку близким. Приложение им не нужно.',
      held: 'Ждём подтверждения от {{provider}}. Если платёж не завершат, оплатить снова можно будет не позже чем через {{duration}}.',
      failed: 'Последний платёж не прошёл. Можно попробовать снова.',
      paid: 'Спасибо! Абонемент добавлен.',
      refunded:
        'Деньги возвращены на карту. Абонемент и записи по нему отменены.',
      cancelled: 'Этот счёт больше нельзя оплатить.',
      expired: 'Счёт не был оплачен за 24 часа.',
    },
    validFromPayment: '{{days}} со дня оплаты',
    timeLeft: 'На оплату осталось {{duration}}',
    receipt: 'Фискальный чек',
    refundReceipt: 'Чек возврата',
    cancel: 'Отменить счёт',
    cancelTitle: 'Отменить этот счёт?',
    cancelMessage: 'Отправленная ссылка перестанет работать.',
    keep: 'Оставить',
    noPayments: 'Платежей пока нет',
    noPaymentsHint: 'Здесь будут ваши счета, чеки и заявки менеджеру.',
    inbox: {
      title: 'Входящие',
      noRequests: 'Открытых заявок нет',
      noRequestsHint:
        'Заявка появится здесь, когда родитель выберет «Через менеджера».',
      noPaymentsHint: 'Здесь появятся платежи через Payme и Click.',
      waiting: 'Ждёт {{duration}}',
      call: 'Позвонить: {{phone}}',
      deletedAccount: 'Аккаунт удалён',
      markDone: 'Закрыть заявку',
      markDoneHint:
        'Абонемент при этом не добавляется. Сначала внесите продажу в CRM, и семья сразу её увидит.',
      note: 'Заметка для родителя',
      noteTooLong: 'Не больше {{count}} символов.',
      transaction: 'Транзакция {{provider}} {{transactionId}}',
      notInCrm:
        'Ещё не в CRM. Мы повторяем отправку, вручную вносить не нужно.',
      flags: {
        failure_after_payment:
          'Click сообщил об ошибке после подтверждения платежа {{transactionId}}. Проверьте в кабинете, что деньги пришли.',
        refund_refused:
          'Payme запросил возврат {{transactionId}}. Он отклонён: занятие уже использовано или аккаунт удалён.',
        reversal_failed:
          'Click не подтвердил возврат платежа {{transactionId}}. Проверьте в кабинете и при необходимости верните деньги там.',
      },
      resolve: 'Вопрос решён',
      resolveMessage:
        'Предупреждение исчезнет, а неподтверждённый возврат больше не будет отправляться.',
      refund: 'Вернуть деньги',
      refundTitle: 'Вернуть {{amount}}?',
      refundMessage:
        'Деньги вернутся на карту. Абонемент и записи по нему будут отменены.',
      paymeRefundHint: 'Возврат делается в кабинете Payme.',
    },
    refusals: {
      package_not_found: 'Этот абонемент больше не продаётся.',
      invoice_not_found: 'Счёт не найден.',
      invoice_paid: 'Этот счёт уже оплачен.',
      payment_in_progress:
        'Сейчас идёт оплата. Повторите, когда она завершится.',
      provider_unavailable: 'Этот способ оплаты недоступен. Выберите другой.',
      not_refundable: 'Этот платёж нельзя вернуть из приложения.',
      class_used:
        'Занятие по этому абонементу уже использовано, здесь возврат невозможен.',
      reversal_refused: 'Click отклонил возврат. Абонемент остаётся у семьи.',
      reversal_unconfirmed: 'Click не отвечает. Мы будем повторять возврат.',
      request_closed: 'На эту заявку уже ответили, или она отозвана.',
    },
  },
  uz: {
    packages: 'Abonementlar',
    noPackages: 'Sotuvda abonement yoʻq',
    noPackagesHint: 'Administratorga murojaat qiling.',
    classes_one: '{{count}} ta dars',
    classes_other: '{{count}} ta dars',
    pricePerClass: 'har biri {{price}}',
    payWith: '{{provider}} orqali toʻlash',
    otherWays: 'Boshqa usullar',
    share: 'Toʻlov uchun yuborish',
    shareText:
      'Darslar uchun toʻlab bera olasizmi? {{packageTitle}}, {{amount}}. Payme yoki Click, ilova kerak emas: {{link}}',
    askManager: 'Menejer orqali',
    requestSent: 'Soʻrov yuborildi. Menejer sizga qoʻngʻiroq qiladi.',
    requestDone: 'Javob berilgan',
    requestOpen: 'Menejer kutilmoqda',
    invoice: 'Hisob',
    states: {
      pending: 'Toʻlov kutilmoqda',
      held: 'Toʻlov bajarilmoqda',
      failed: 'Toʻlov oʻtmadi',
      paid: 'Toʻlangan',
      refunded: 'Qaytarilgan',
      cancelled: 'Bekor qilingan',
      expired: 'Muddati tugagan',
    },
    hints: {
      pending:
        'Oʻzingiz toʻlang yoki havolani yaqiningizga yuboring. Unga ilova kerak emas.',
      held: '{{provider}} tasdigʻini kutyapmiz. Toʻlov yakunlanmasa, koʻpi bilan {{duration}}dan keyin qayta toʻlash mumkin.',
      failed: 'Oxirgi toʻlov oʻtmadi. Qayta urinib koʻrishingiz mumkin.',
      paid: 'Rahmat! Abonement qoʻshildi.',
      refunded:
        'Pul kartaga qaytarildi. Abonement va unga bogʻliq yozuvlar bekor qilindi.',
      cancelled: 'Bu hisobni endi toʻlab boʻlmaydi.',
      expired: 'Hisob 24 soat ichida toʻlanmadi.',
    },
    validFromPayment: 'Toʻlov kunidan boshlab {{days}}',
    timeLeft: 'Toʻlash uchun {{duration}} qoldi',
    receipt: 'Fiskal chek',
    refundReceipt: 'Qaytarish cheki',
    cancel: 'Hisobni bekor qilish',
    cancelTitle: 'Hisob bekor qilinsinmi?',
    cancelMessage: 'Yuborilgan havola ishlamay qoladi.',
    keep: 'Yoʻq, qolsin',
    noPayments: 'Hali toʻlovlar yoʻq',
    noPaymentsHint:
      'Hisoblar, cheklar va menejerga soʻrovlaringiz shu yerda boʻladi.',
    inbox: {
      title: 'Murojaatlar',
      noRequests: 'Ochiq soʻrovlar yoʻq',
      noRequestsHint:
        'Ota-ona «Menejer orqali»ni tanlasa, soʻrov shu yerda chiqadi.',
      noPaymentsHint: 'Payme va Click toʻlovlari shu yerda chiqadi.',
      waiting: '{{duration}}dan beri kutmoqda',
      call: 'Qoʻngʻiroq qilish: {{phone}}',
      deletedAccount: 'Akkaunt oʻchirilgan',
      markDone: 'Soʻrovni yopish',
      markDoneHint:
        'Bu abonement qoʻshmaydi. Avval sotuvni CRMga kiriting, oila uni darhol koʻradi.',
      note: 'Ota-ona uchun izoh',
      noteTooLong: 'Koʻpi bilan {{count}} ta belgi.',
      transaction: '{{provider}} tranzaksiyasi {{transactionId}}',
      notInCrm: 'Hali CRMda yoʻq. Qayta yuboryapmiz, qoʻlda kiritmang.',
      flags: {
        failure_after_payment:
          'Click {{transactionId}} toʻlovini tasdiqlagach, xato haqida xabar berdi. Pul tushganini kabinetda tekshiring.',
        refund_refused:
          'Payme {{transactionId}} toʻlovini qaytarishni soʻradi. Rad etildi: dars ishlatilgan yoki akkaunt oʻchirilgan.',
        reversal_failed:
          'Click {{transactionId}} toʻlovi qaytarilganini tasdiqlamadi. Kabinetda tekshiring va kerak boʻlsa, pulni oʻsha yerda qaytaring.',
      },
      resolve: 'Hal qilindi',
      resolveMessage:
        'Ogohlantirish yoʻqoladi, tasdiqlanmagan qaytarish esa boshqa yuborilmaydi.',
      refund: 'Pulni qaytarish',
      refundTitle: '{{amount}} qaytarilsinmi?',
      refundMessage:
        'Pul kartaga qaytadi. Abonement va unga bogʻliq yozuvlar bekor qilinadi.',
      paymeRefundHint: 'Pul Payme kabinetida qaytariladi.',
    },
    refusals: {
      package_not_found: 'Bu abonement endi sotilmaydi.',
      invoice_not_found: 'Hisob topilmadi.',
      invoice_paid: 'Bu hisob allaqachon toʻlangan.',
      payment_in_progress:
        'Toʻlov bajarilmoqda. U tugagach, qayta urinib koʻring.',
      provider_unavailable: 'Bu toʻlov usuli ishlamayapti. Boshqasini tanlang.',
      not_refundable: 'Bu toʻlovni ilovadan qaytarib boʻlmaydi.',
      class_used:
        'Bu abonementdan dars ishlatilgan, pulni bu yerda qaytarib boʻlmaydi.',
      reversal_refused: 'Click qaytarishni rad etdi. Abonement oilada qoladi.',
      reversal_unconfirmed:
        'Click javob bermayapti. Qaytarishni qayta yuboramiz.',
      request_closed: 'Bu soʻrovga javob berilgan yoki u qaytarib olingan.',
    },
  },
});

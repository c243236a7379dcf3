import { defineCatalog } from '../defineCatalog';

export const staff = defineCatalog({
  en: {
    requests: 'Requests',
    checkIn: 'Check-in',
    content: 'Content',
    lastSync: 'Last sync: {{time}}',
    neverSynced: 'Not synced with the CRM yet',
    camera: 'Camera',
    scanner: 'Scanner',
    cameraHint:
      "Point the camera at the pass. No picture? Allow the camera in the phone's settings.",
    passCode: 'Pass code',
    scannerHint: 'Scan a pass with the desk scanner.',
    scanNext: 'Scan the next pass',
    markVisit: 'Check in',
    checkedIn: 'Checked in. Welcome!',
    checkInPending:
      'Checked in. The CRM has not answered, so we will send it again.',
    alreadyCheckedIn: 'Already checked in',
    nothingBooked: 'Nothing is booked for today',
    notCovered:
      'No package covers this class. Check that it is a trial, or take payment.',
    expired: 'This pass has expired',
    expiredHint:
      'Ask the parent to open Doira with the internet on. The pass refreshes by itself.',
    forged: 'This is not a Doira pass',
    forgedHint:
      'The center did not issue this code. Ask for the pass in the app.',
  },
  ru: {
    requests: 'Заявки',
    checkIn: 'Приход',
    content: 'Контент',
    lastSync: 'Синхронизация: {{time, lowercase}}',
    neverSynced: 'Синхронизации с CRM ещё не было',
    camera: 'Камера',
    scanner: 'Сканер',
    cameraHint:
      'Наведите камеру на пропуск. Нет изображения? Разрешите камеру в настройках телефона.',
    passCode: 'Код пропуска',
    scannerHint: 'Считайте пропуск сканером на стойке.',
    scanNext: 'Следующий пропуск',
    markVisit: 'Отметить приход',
    checkedIn: 'Приход отмечен. Добро пожаловать!',
    checkInPending:
      'Приход отмечен. CRM не ответила, мы отправим отметку снова.',
    alreadyCheckedIn: 'Приход уже отмечен',
    nothingBooked: 'На сегодня записей нет',
    notCovered:
      'Абонемент не покрывает это занятие. Убедитесь, что оно пробное, или примите оплату.',
    expired: 'Срок пропуска истёк',
    expiredHint:
      'Попросите родителя открыть Doira с интернетом: пропуск обновится сам.',
    forged: 'Это не пропуск Doira',
    forgedHint:
      'Центр не выдавал этот код. Попросите показать пропуск в приложении.',
  },
  uz: {
    requests: 'Soʻrovlar',
    checkIn: 'Qabul',
    content: 'Kontent',
    lastSync: 'Sinxronlash: {{time, lowercase}}',
    neverSynced: 'CRM bilan hali sinxronlanmagan',
    camera: 'Kamera',
    scanner: 'Skaner',
    cameraHint:
      'Kamerani ruxsatnomaga qarating. Tasvir yoʻqmi? Telefon sozlamalarida kameraga ruxsat bering.',
    passCode: 'Ruxsatnoma kodi',
    scannerHint: 'Ruxsatnomani skaner bilan oʻqing.',
    scanNext: 'Keyingi ruxsatnoma',
    markVisit: 'Kelganini belgilash',
    checkedIn: 'Belgilandi. Xush kelibsiz!',
    checkInPending: 'Belgilandi. CRM javob bermadi, qayta yuboramiz.',
    alreadyCheckedIn: 'Kelgani allaqachon belgilangan',
    nothingBooked: 'Bugunga yozuv yoʻq',
    notCovered:
      'Abonement bu darsni qoplamaydi. Sinov darsi ekanini tekshiring yoki toʻlov oling.',
    expired: 'Ruxsatnoma muddati tugagan',
    expiredHint:
      'Ota-onadan Doira ilovasini internet bilan ochishni soʻrang. Ruxsatnoma oʻzi yangilanadi.',
    forged: 'Bu Doira ruxsatnomasi emas',
    forgedHint: 'Bu kodni markaz bermagan. Ilovadagi ruxsatnomani soʻrang.',
  },
});

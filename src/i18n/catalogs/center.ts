import { defineCatalog } from '../defineCatalog';

export const center = defineCatalog({
  en: {
    philosophy: 'Our philosophy',
    noPhilosophy:
      'We have not written this yet. Ask any teacher how we work: they will be glad to tell you.',
    programs: 'Programs',
    noProgramText:
      'We have not described this program yet. The front desk can tell you all about it.',
    ageLevels: 'Age levels',
    noAgeLevels: 'The center has not set up its age levels yet.',
    seeClasses: 'See classes',
    videos: 'Videos',
    videoTitle: 'Video {{number}}',
    playVideo: 'Watch: {{title}}',
    watchOn: 'Watch on {{host}}',
    videoFailed:
      'The video did not play. Check your connection and tap it again.',
    openInBrowser: 'Open in browser',
    callUs: 'Call us',
    openWebsite: 'Open our website',
    mapLabel: 'The center on the map',
    openInMaps: 'Open in maps',
    shareLocation: 'Share location',
    showDistance: 'How far is it from me?',
    nearby: 'You are close to the center',
    distance: 'About {{distance}} km from you in a straight line',
    noPosition:
      "We could not tell where you are. To see the distance, turn on location and allow it for Doira in your phone's settings.",
    noInfoTitle: 'No contact details yet',
    noInfoHint:
      'The phone number, address and map will be here once the center adds them.',
    addContacts: 'Add contact details',
    contacts: 'Contacts and address',
    notWritten: 'Not filled in yet',
    missingLanguages: 'Missing: {{names}}',
    allLanguages: 'In all three languages',
    fallbackHint:
      'If you leave a language empty, families read one that is filled in.',
    editConflict:
      'This page has changed since you opened it. Saving replaces those changes.',
    headline: 'Headline',
    text: 'Text',
    videoLinks: 'Links, one per line',
    videoLinksHint:
      'Video files (.mp4, .m4v, .mov) and streams (.m3u8) play in the app. Other links, such as YouTube, open outside it.',
    name: 'Name of the center',
    website: 'Website (optional)',
    address: 'Address',
    mapPin: 'Map pin',
    coordinates: 'Latitude and longitude',
    coordinatesHint:
      'Press and hold the building in a maps app and copy the numbers, like 41.31, 69.28.',
    errors: {
      name: 'Enter a name of up to {{maxLength}} characters.',
      tooLong: 'Too long: {{length}} characters out of {{maxLength}}.',
      noLanguage: 'Fill this in for at least one language.',
      website: 'Enter a web address, like example.uz.',
      coordinates: 'Enter the latitude, then the longitude, like 41.31, 69.28.',
      videoLink: '“{{text}}” is not a link. Put one link on each line.',
      tooManyVideos: 'A program can have up to {{maxCount}} videos.',
    },
    refusals: {
      age_level_not_found: 'The center no longer has this age level.',
    },
  },
  ru: {
    philosophy: 'Наша философия',
    noPhilosophy:
      'Мы ещё не написали об этом. Спросите любого педагога, как мы работаем: вам с радостью расскажут.',
    programs: 'Программы',
    noProgramText:
      'Описания программы пока нет. О ней подробно расскажет администратор.',
    ageLevels: 'Возрастные ступени',
    noAgeLevels: 'Центр ещё не указал возрастные ступени.',
    seeClasses: 'Смотреть занятия',
    videos: 'Видео',
    videoTitle: 'Видео {{number}}',
    playVideo: 'Смотреть: {{title}}',
    watchOn: 'Смотреть на {{host}}',
    videoFailed:
      'Видео не запустилось. Проверьте связь и нажмите на него ещё раз.',
    openInBrowser: 'Открыть в браузере',
    callUs: 'Позвонить нам',
    openWebsite: 'Открыть наш сайт',
    mapLabel: 'Центр на карте',
    openInMaps: 'Открыть в картах',
    shareLocation: 'Поделиться адресом',
    showDistance: 'Далеко ли от меня?',
    nearby: 'Вы недалеко от центра',
    distance: 'Около {{distance}} км от вас по прямой',
    noPosition:
      'Не удалось определить, где вы. Чтобы увидеть расстояние, включите геолокацию и разрешите её для Doira в настройках телефона.',
    noInfoTitle: 'Контактов пока нет',
    noInfoHint:
      'Телефон, адрес и карта появятся здесь, когда центр их добавит.',
    addContacts: 'Добавить контакты',
    contacts: 'Контакты и адрес',
    notWritten: 'Ещё не заполнено',
    missingLanguages: 'Нет перевода: {{names}}',
    allLanguages: 'На всех трёх языках',
    fallbackHint:
      'Если оставить язык пустым, семьи увидят текст на другом языке.',
    editConflict:
      'Страницу изменили, пока она была у вас открыта. Сохранение заменит эти изменения.',
    headline: 'Заголовок',
    text: 'Текст',
    videoLinks: 'Ссылки, по одной в строке',
    videoLinksHint:
      'Видеофайлы (.mp4, .m4v, .mov) и потоки (.m3u8) воспроизводятся в приложении. Другие ссылки, например YouTube, открываются вне его.',
    name: 'Название центра',
    website: 'Сайт (необязательно)',
    address: 'Адрес',
    mapPin: 'Метка на карте',
    coordinates: 'Широта и долгота',
    coordinatesHint:
      'Нажмите на здание в картах, удерживайте и скопируйте числа, например 41.31, 69.28.',
    errors: {
      name: 'Введите название не длиннее {{maxLength}} символов.',
      tooLong: 'Слишком длинно. Символов: {{length}} из {{maxLength}}.',
      noLanguage: 'Заполните хотя бы на одном языке.',
      website: 'Введите адрес сайта, например example.uz.',
      coordinates: 'Введите широту, затем долготу, например 41.31, 69.28.',
      videoLink: '«{{text}}» — не ссылка. В каждой строке нужна одна ссылка.',
      tooManyVideos: 'В программе может быть не больше {{maxCount}} видео.',
    },
    refusals: {
      age_level_not_found: 'Этой возрастной ступени в центре больше нет.',
    },
  },
  uz: {
    philosophy: 'Bizning falsafamiz',
    noPhilosophy:
      'Bu haqda hali yozmadik. Qanday ishlashimizni istalgan oʻqituvchidan soʻrang: mamnuniyat bilan aytib beradi.',
    programs: 'Dasturlar',
    noProgramText:
      'Dastur tavsifi hali yoʻq. Administrator u haqda batafsil aytib beradi.',
    ageLevels: 'Yosh bosqichlari',
    noAgeLevels: 'Markaz yosh bosqichlarini hali kiritmagan.',
    seeClasses: 'Darslarni koʻrish',
    videos: 'Videolar',
    videoTitle: '{{number}}-video',
    playVideo: 'Koʻrish: {{title}}',
    watchOn: '{{host}} saytida koʻrish',
    videoFailed: 'Video ochilmadi. Aloqani tekshirib, uni yana bosing.',
    openInBrowser: 'Brauzerda ochish',
    callUs: 'Qoʻngʻiroq qilish',
    openWebsite: 'Saytimizni ochish',
    mapLabel: 'Markaz xaritada',
    openInMaps: 'Xaritada ochish',
    shareLocation: 'Manzilni ulashish',
    showDistance: 'Mendan qancha uzoqda?',
    nearby: 'Siz markazga yaqin joydasiz',
    distance: 'Sizdan toʻgʻri chiziq boʻylab taxminan {{distance}} km',
    noPosition:
      'Qayerdaligingizni aniqlay olmadik. Masofani koʻrish uchun telefon sozlamalarida joylashuvni yoqing va Doira uchun ruxsat bering.',
    noInfoTitle: 'Aloqa maʼlumotlari hali yoʻq',
    noInfoHint:
      'Markaz kiritgach, telefon, manzil va xarita shu yerda chiqadi.',
    addContacts: 'Maʼlumotlarni kiritish',
    contacts: 'Aloqa va manzil',
    notWritten: 'Hali toʻldirilmagan',
    missingLanguages: 'Tarjima yoʻq: {{names}}',
    allLanguages: 'Uchala tilda',
    fallbackHint: 'Biror til boʻsh qolsa, oilalar matnni boshqa tilda koʻradi.',
    editConflict:
      'Siz ochganingizdan keyin sahifa oʻzgardi. Saqlasangiz, oʻsha oʻzgarishlar almashtiriladi.',
    headline: 'Sarlavha',
    text: 'Matn',
    videoLinks: 'Havolalar, har qatorda bittadan',
    videoLinksHint:
      'Videofayllar (.mp4, .m4v, .mov) va oqimlar (.m3u8) ilovada ijro etiladi. YouTube kabi boshqa havolalar ilovadan tashqarida ochiladi.',
    name: 'Markaz nomi',
    website: 'Sayt (ixtiyoriy)',
    address: 'Manzil',
    mapPin: 'Xaritadagi belgi',
    coordinates: 'Kenglik va uzunlik',
    coordinatesHint:
      'Xarita ilovasida binoni bosib turing va raqamlarni nusxalang, masalan 41.31, 69.28.',
    errors: {
      name: '{{maxLength}} belgidan oshmaydigan nom kiriting.',
      tooLong: 'Juda uzun: {{length}} ta belgi, chegara {{maxLength}} ta.',
      noLanguage: 'Kamida bitta tilda toʻldiring.',
      website: 'Sayt manzilini kiriting, masalan example.uz.',
      coordinates:
        'Avval kenglikni, keyin uzunlikni kiriting, masalan 41.31, 69.28.',
      videoLink: '“{{text}}” havola emas. Har qatorga bitta havola yozing.',
      tooManyVideos: 'Dasturda koʻpi bilan {{maxCount}} ta video boʻladi.',
    },
    refusals: {
      age_level_not_found: 'Markazda bu yosh bosqichi endi yoʻq.',
    },
  },
});

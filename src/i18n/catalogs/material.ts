import { defineCatalog } from '../defineCatalog';

export const material = defineCatalog({
  en: {
    title: 'Lesson materials',
    empty:
      'No materials yet. Add a song, a worksheet or a video link for the families in this class.',
    offline: 'Connect to open materials.',
    add: 'Add a material',
    newMaterial: 'New material',
    kind: 'Kind of material',
    file: 'File',
    link: 'Link',
    titleField: 'Title',
    chooseFile: 'Choose a file',
    fileHint: 'Any file up to 10 MB.',
    fileRequired: 'Choose the file to add.',
    linkPlaceholder: 'youtube.com/…',
    audience: 'Families booked into this class can open it.',
    uploading: 'Uploading: {{percent}}%',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
    deleteLabel: 'Delete {{title}}',
    deleteTitle: 'Delete this material?',
    deleteMessage: 'Families will no longer be able to open “{{title}}”.',
    fieldErrors: {
      title_required: 'Enter a title.',
      title_too_long: 'A title can have up to {{maxTitle}} characters.',
      link_invalid:
        'Enter a web address without spaces, such as example.com/song. Only https links can be added.',
      link_too_long: 'A link can have up to {{maxLink}} characters.',
    },
    refusals: {
      material_not_found: 'This material is no longer available.',
      too_many_materials:
        'This class has no room for more materials. Delete one to add another.',
      file_too_large:
        'That file is larger than 10 MB. Choose a smaller one, or add a link to it.',
      file_unreadable:
        'That file is empty or could not be read. Save it to your phone and choose it again.',
    },
  },
  ru: {
    title: 'Материалы занятия',
    empty:
      'Материалов пока нет. Добавьте песню, задание или ссылку на видео для записанных семей.',
    offline: 'Подключитесь к сети, чтобы открыть материалы.',
    add: 'Добавить материал',
    newMaterial: 'Новый материал',
    kind: 'Вид материала',
    file: 'Файл',
    link: 'Ссылка',
    titleField: 'Название',
    chooseFile: 'Выбрать файл',
    fileHint: 'Любой файл до 10 МБ.',
    fileRequired: 'Выберите файл.',
    linkPlaceholder: 'youtube.com/…',
    audience: 'Материал увидят семьи, записанные на это занятие.',
    uploading: 'Загрузка: {{percent}}%',
    kilobytes: '{{size}} КБ',
    megabytes: '{{size}} МБ',
    deleteLabel: 'Удалить: {{title}}',
    deleteTitle: 'Удалить этот материал?',
    deleteMessage: 'Семьи больше не смогут открыть «{{title}}».',
    fieldErrors: {
      title_required: 'Введите название.',
      title_too_long: 'В названии может быть до {{maxTitle}} символов.',
      link_invalid:
        'Введите адрес без пробелов, например example.com/song. Подходят только ссылки https.',
      link_too_long: 'В ссылке может быть до {{maxLink}} символов.',
    },
    refusals: {
      material_not_found: 'Этот материал больше недоступен.',
      too_many_materials:
        'У занятия слишком много материалов. Удалите один, чтобы добавить новый.',
      file_too_large:
        'Этот файл больше 10 МБ. Выберите файл поменьше или добавьте ссылку на него.',
      file_unreadable:
        'Файл пуст или не читается. Сохраните его на телефон и выберите снова.',
    },
  },
  uz: {
    title: 'Dars materiallari',
    empty:
      'Hozircha material yoʻq. Darsga yozilgan oilalar uchun qoʻshiq, topshiriq yoki video havolasini qoʻshing.',
    offline: 'Materiallarni ochish uchun internetga ulaning.',
    add: 'Material qoʻshish',
    newMaterial: 'Yangi material',
    kind: 'Material turi',
    file: 'Fayl',
    link: 'Havola',
    titleField: 'Nomi',
    chooseFile: 'Fayl tanlash',
    fileHint: '10 MB gacha boʻlgan istalgan fayl.',
    fileRequired: 'Faylni tanlang.',
    linkPlaceholder: 'youtube.com/…',
    audience: 'Uni shu darsga yozilgan oilalar ocha oladi.',
    uploading: 'Yuklanmoqda: {{percent}}%',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
    deleteLabel: 'Oʻchirish: {{title}}',
    deleteTitle: 'Bu material oʻchirilsinmi?',
    deleteMessage: 'Oilalar «{{title}}» materialini endi ocha olmaydi.',
    fieldErrors: {
      title_required: 'Nomini kiriting.',
      title_too_long: 'Nom {{maxTitle}} ta belgidan oshmasin.',
      link_invalid:
        'Manzilni boʻsh joysiz kiriting, masalan, example.com/song. Faqat https havolalar qabul qilinadi.',
      link_too_long: 'Havola {{maxLink}} ta belgidan oshmasin.',
    },
    refusals: {
      material_not_found: 'Bu material endi mavjud emas.',
      too_many_materials:
        'Bu darsda materiallar juda koʻp. Yangisini qoʻshish uchun bittasini oʻchiring.',
      file_too_large:
        'Bu fayl 10 MB dan katta. Kichikroq fayl tanlang yoki unga havola qoʻshing.',
      file_unreadable:
        'Fayl boʻsh yoki uni oʻqib boʻlmadi. Uni telefonga saqlab, qayta tanlang.',
    },
  },
});

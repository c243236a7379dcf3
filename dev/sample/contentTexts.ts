import type { LocalizedText } from '../../domain/center/localizedText';
import type { ProgramKind } from '../../domain/schedule/session';

export const SAMPLE_PHILOSOPHY: LocalizedText = {
  en: 'Doira is a drum, and it is also a circle. Every class begins in one, where each child is seen and heard.\n\nChildren learn by doing, at their own pace, with someone they love close by. So our groups are small, and nobody is marked or compared.',
  ru: 'Дойра — это бубен, а ещё это круг. С круга начинается каждое занятие: в нём видно и слышно каждого ребёнка.\n\nДети учатся в деле, в своём темпе и рядом с близкими. Поэтому группы у нас маленькие, а оценок и сравнений нет.',
  uz: 'Doira — ham cholgʻu, ham davra. Har bir mashgʻulot davrada boshlanadi: unda har bir bola eʼtiborda.\n\nBolalar oʻz surʼatida, yaqinlari yonida, sinab koʻrib oʻrganadi. Shuning uchun guruhlarimiz kichik, baho ham, taqqoslash ham yoʻq.',
};

export const SAMPLE_PROGRAM_TEXTS: Record<
  ProgramKind,
  { title: LocalizedText; body: LocalizedText }
> = {
  play: {
    title: {
      en: 'Climb, build and make friends',
      ru: 'Лазаем, строим и дружим',
      uz: 'Tirmashamiz, quramiz, doʻstlashamiz',
    },
    body: {
      en: 'Soft slopes, tunnels and blocks change every week, so there is always something to work out. Children gain balance and courage, and learn to wait for their turn.',
      ru: 'Мягкие горки, тоннели и кубики меняются каждую неделю, и всегда есть над чем подумать. Дети становятся ловкими и смелыми и учатся ждать своей очереди.',
      uz: 'Yumshoq tepaliklar, tunnellar va kubiklar har hafta yangilanadi. Bolalar chaqqon va dadil boʻladi, navbat kutishni oʻrganadi.',
    },
  },
  music: {
    title: {
      en: 'Rhythm comes before words',
      ru: 'Ритм приходит раньше слов',
      uz: 'Ritm soʻzdan oldin keladi',
    },
    body: {
      en: 'We sing in three languages, dance with scarves and play real instruments, beginning with a small doira. Echoing a rhythm trains the ear, the memory and speech.',
      ru: 'Мы поём на трёх языках, танцуем с платками и играем на настоящих инструментах, начиная с маленькой дойры. Повторяя ритм, ребёнок развивает слух, память и речь.',
      uz: 'Uch tilda kuylaymiz, roʻmollar bilan raqsga tushamiz va kichik doiradan boshlab haqiqiy cholgʻularni chalamiz. Ritmni takrorlash eshitish, xotira va nutqni oʻstiradi.',
    },
  },
  art: {
    title: {
      en: 'Messy hands, bright ideas',
      ru: 'Ладошки в краске, идеи в голове',
      uz: 'Qoʻllar boʻyoqda, gʻoyalar yorqin',
    },
    body: {
      en: 'Paint, clay and paper, with no model to copy. Children choose, mix and try again, and their fingers get ready for writing. Aprons are on us.',
      ru: 'Краски, глина и бумага — и никакого образца. Дети выбирают, смешивают и пробуют снова, а пальцы готовятся к письму. Фартуки мы выдаём.',
      uz: 'Boʻyoq, loy va qogʻoz — tayyor namunasiz. Bolalar tanlaydi, aralashtiradi va yana sinaydi, barmoqlar esa yozishga tayyorlanadi. Fartuklar bizdan.',
    },
  },
};

export const SAMPLE_AGE_LEVEL_TEXTS: Record<string, LocalizedText> = {
  'age-0-1': {
    en: 'Lullabies, textures and first movements, in your arms.',
    ru: 'Колыбельные, новые ощущения и первые движения у вас на руках.',
    uz: 'Quchogʻingizda allalar, yangi sezgilar va ilk harakatlar.',
  },
  'age-1-2': {
    en: 'First steps and first words, with plenty to shake and stack.',
    ru: 'Первые шаги и слова, погремушки и пирамидки.',
    uz: 'Ilk qadamlar va soʻzlar, shiqildoq va piramidalar.',
  },
  'age-2-3': {
    en: '“By myself!” Simple choices, and playing side by side.',
    ru: '«Я сам!» Простой выбор и игра рядом с другими.',
    uz: '“Oʻzim!” Oddiy tanlovlar va yonma-yon oʻyin.',
  },
  'age-3-4': {
    en: 'Make-believe, first friends and first classes without a parent.',
    ru: 'Сюжетные игры, первые друзья и первые занятия без родителей.',
    uz: 'Rolli oʻyinlar, ilk doʻstlar va ota-onasiz ilk mashgʻulotlar.',
  },
  'age-4-6': {
    en: 'Games with rules, playing as a band and finishing what we start.',
    ru: 'Игры с правилами, свой оркестр и умение доводить дело до конца.',
    uz: 'Qoidali oʻyinlar, oʻz ansamblimiz va ishni oxiriga yetkazish.',
  },
  'age-6-8': {
    en: 'Projects of their own, from an idea to a show for the family.',
    ru: 'Собственные проекты: от замысла до выступления перед семьёй.',
    uz: 'Oʻz loyihalari: gʻoyadan oila oldidagi chiqishgacha.',
  },
};

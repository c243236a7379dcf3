import { defineCatalog } from '../defineCatalog';

export const more = defineCatalog({
  en: {
    title: 'More',
    classes: 'Classes',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Everything saved on this phone will be removed. Your account stays as it is.',
  },
  ru: {
    title: 'Ещё',
    classes: 'Занятия',
    language: 'Язык',
    signOut: 'Выйти',
    signOutTitle: 'Выйти из приложения?',
    signOutMessage:
      'Всё сохранённое на этом телефоне будет удалено. Учётная запись останется.',
  },
  uz: {
    title: 'Yana',
    classes: 'Darslar',
    language: 'Til',
    signOut: 'Chiqish',
    signOutTitle: 'Ilovadan chiqasizmi?',
    signOutMessage:
      'Bu telefonda saqlangan hamma narsa oʻchiriladi. Hisobingiz saqlanib qoladi.',
  },
});

// Notifee serves only the dev entry, so only builds of that entry link it.
const isDevEntry = process.env.DOIRA_DEV_ENTRY === '1';

module.exports = {
  dependencies: isDevEntry
    ? {}
    : { '@notifee/react-native': { platforms: { android: null, ios: null } } },
};

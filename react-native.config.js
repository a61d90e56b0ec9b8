const { firebaseFiles } = require('./firebase.config');

const unlinked = { platforms: { android: null, ios: null } };

// Linked without its files, Firebase would fail the native build.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};

const { existsSync } = require('node:fs');
const { join } = require('node:path');

const android = process.env.GOOGLE_SERVICES_JSON ?? join(__dirname, 'google-services.json');
const ios = process.env.GOOGLE_SERVICES_PLIST ?? join(__dirname, 'GoogleService-Info.plist');

/** The operator's Firebase files. Without both, the app builds with no crash reporting. */
exports.firebaseFiles = existsSync(android) && existsSync(ios) ? { android, ios } : undefined;

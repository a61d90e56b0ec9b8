const AFTER_FIRST_UNLOCK = 1;
const [ANDROID_ROW_LIMIT, ANDROID_TOTAL_LIMIT] = [2_000_000, 6_000_000];

/** What outlasts a run of the app. `answers` maps "METHOD /path" to the server's answer; with none there is no network. */
export const phone = {
  reset() {
    Object.assign(phone, {
      storage: new Map(),
      keychain: new Map(),
      tasks: new Map(),
      notifications: [],
      sent: [],
      answers: {},
      reports: [],
    });
    Object.assign(phone, { prompts: 0, biometrics: 'work', isLocked: false, tracking: null, now: undefined });
  },

  /** Starts the app's code afresh, with the production device services and no screen. */
  launch() {
    jest.resetModules();
    const { default: axios, AxiosError } = jest.requireActual('axios');
    axios.defaults.adapter = async (config) => {
      const call = `${config.method.toUpperCase()} ${config.url}`;
      const request = {
        call,
        body: config.data && JSON.parse(config.data),
        authorization: config.headers.authorization,
      };
      phone.sent.push(request);
      if (!phone.answers[call]) throw new AxiosError('Network Error');
      const {
        httpStatus: status = 200,
        mediaType = 'application/json',
        ...data
      } = await phone.answers[call](request);
      if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, { status, data });
      return { status, data, headers: { 'content-type': mediaType } };
    };

    const load = (path) => jest.requireActual(`@/${path}`);
    load('services/clock/boundaryTask');
    load('services/launch').wireUp({
      ...load('services/device/phone').phoneServices(),
      apiUrl: 'http://localhost',
      clock: { now: () => new Date(phone.now ?? Date.now()) },
      crashReports: { report: (error) => phone.reports.push(error) },
    });
    return load;
  },

  storedBytes: () =>
    [...phone.storage.values()].reduce((total, value) => total + Buffer.byteLength(value), 0),
};
phone.reset();

/** With Android's limits. */
export const asyncStorage = {
  async getItem(key) {
    if (Buffer.byteLength(phone.storage.get(key) ?? '') > ANDROID_ROW_LIMIT)
      throw new Error('Row too big to fit into CursorWindow');
    return phone.storage.get(key) ?? null;
  },
  async setItem(key, value) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(phone.storage.get(key) ?? '');
    if (phone.storedBytes() + growth > ANDROID_TOTAL_LIMIT) throw new Error('database or disk is full');
    phone.storage.set(key, value);
  },
  removeItem: async (key) => void phone.storage.delete(key),
  multiSet: (rows) => Promise.all(rows.map((row) => asyncStorage.setItem(...row))),
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: AFTER_FIRST_UNLOCK,
  setItemAsync: async (key, value, options) => void phone.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
  async getItemAsync(key) {
    const item = phone.keychain.get(key);
    if (item && phone.isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK)
      throw new Error('Interaction is not allowed');
    if (!item?.requireAuthentication) return item?.value ?? null;
    if (phone.biometrics === 'changed') return null;
    phone.prompts += 1;
    if (phone.biometrics === 'cancelled') throw new Error('User canceled the operation');
    return item.value;
  },
};

export const localAuthentication = {
  authenticateAsync: async () => ({ success: phone.biometrics === 'work' }),
};

export const location = {
  Accuracy: { High: 4 },
  startLocationUpdatesAsync: async (task, options) => void (phone.tracking = { task, ...options }),
  hasStartedLocationUpdatesAsync: async () => phone.tracking !== null,
  stopLocationUpdatesAsync: async () => void (phone.tracking = null),
};

export const taskManager = {
  defineTask: (name, task) => phone.tasks.set(name, task),
};

export const notifications = {
  setNotificationHandler() {},
  scheduleNotificationAsync: async ({ content }) => phone.notifications.push(content),
  dismissAllNotificationsAsync: async () => void (phone.notifications = []),
  async unregisterForNotificationsAsync() {},
};

import AsyncStorage from '@react-native-async-storage/async-storage';

const REMEMBERED = 200;

/** Which notifications this device has shown to one account, in case an acknowledgement is lost. */
export function shownLog(userId) {
  const key = `binjari.shown.${userId}`;
  const thisRun = new Set();
  // Read each time, since browser tabs share it. Broken storage must not hold a notification back.
  const stored = () =>
    AsyncStorage.getItem(key)
      .then((json) => JSON.parse(json) ?? [])
      .catch(() => []);

  return {
    has: async (id) => (await stored()).includes(id) || thisRun.has(id),
    async add(id) {
      thisRun.add(id);
      const ids = [...new Set([...(await stored()), ...thisRun])].slice(-REMEMBERED);
      await AsyncStorage.setItem(key, JSON.stringify(ids)).catch(() => {});
    },
  };
}

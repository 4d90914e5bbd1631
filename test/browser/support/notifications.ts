/**
 * Replaces the Notification API, which shows nothing that a test can read, with a recorder.
 * `promptResult` is what the user answers when the app requests permission.
 */
export async function recordNotifications(page, promptResult = 'granted') {
  await page.addInitScript((promptResult) => {
    window.shownNotifications = [];
    window.Notification = class {
      static get permission() {
        return sessionStorage.getItem('permission') ?? 'default';
      }

      static async requestPermission() {
        sessionStorage.setItem('permission', promptResult);
        return promptResult;
      }

      constructor(title, { body } = {}) {
        Object.assign(this, { title, body, shownAt: new Date().toISOString() });
        if (window.Notification.permission === 'granted') window.shownNotifications.push(this);
      }

      close() {
        this.isClosed = true;
      }
    };
  }, promptResult);
}

export function readNotifications(page) {
  return page.evaluate(() =>
    window.shownNotifications.map(({ title, body, shownAt }) => ({ title, body, shownAt })),
  );
}

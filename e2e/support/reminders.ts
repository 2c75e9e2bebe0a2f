/** Replaces `window.Notification` with a recorder. Call it before the app opens. */
export const recordNotifications = (page, permission = 'granted') =>
  page.addInitScript((initial) => {
    window.firedNotifications = [];
    window.Notification = class {
      static permission = initial;
      static async requestPermission() {
        if (this.permission === 'default') this.permission = 'granted';
        return this.permission;
      }
      constructor(title, { body, tag }) {
        this.record = { title, body, tag, closed: false };
        window.firedNotifications.push(this.record);
      }
      close() {
        this.record.closed = true;
      }
    };
  }, permission);

export const firedNotifications = (page) => page.evaluate(() => window.firedNotifications);

/** A `Notifier` that shows each notification when `clock` reaches its time. */
export class TestNotifier {
  permission = 'granted';
  /** Scheduled or on display, by id. */
  heldNotifications = new Map();
  withdrawnNotifications = [];

  constructor(clock) {
    this.clock = clock;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = 'granted';
    return this.permission;
  }

  async listIds() {
    return Array.from(this.heldNotifications.keys());
  }

  async scheduleNotification(content, delayMs) {
    this.heldNotifications.set(content.id, { ...content, showAtMs: this.clock.now().getTime() + delayMs });
  }

  async withdrawNotification(id) {
    this.withdrawnNotifications.push(...this.listDisplayed().filter((shown) => shown.id === id));
    this.heldNotifications.delete(id);
  }

  listDisplayed() {
    return Array.from(this.heldNotifications.values()).filter(({ showAtMs }) => showAtMs <= this.clock.now());
  }

  /** Counts every notification that has ever appeared. */
  countAlerts() {
    return this.withdrawnNotifications.length + this.listDisplayed().length;
  }
}

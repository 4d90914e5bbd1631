import { Platform } from 'react-native';

// Importing these values from Notifee would load it before this module is installed.
const AUTHORIZATION = { undetermined: -1, denied: 0, granted: 1 };
const EXACT_ALARM_TYPES = [2, 3, 4];

const isAndroid = Platform.OS === 'android';
const MAX_TRIGGER_COUNT = isAndroid ? 50 : 64;

/** A double of Notifee's native module that enforces the platforms' documented limits. */
class NotifeeModuleDouble {
  ANDROID_API_LEVEL = 35;

  reset() {
    this.permission = 'undetermined';
    /** What the user chooses in the system prompt. */
    this.promptResult = 'granted';
    this.promptCount = 0;
    this.allowsExactAlarms = true;
    this.channels = new Map();
    this.blockedChannelIds = [];
    this.categories = [];
    this.triggers = new Map();
    this.displayed = [];
    this.initialNotification = null;
  }

  /** Removes and returns the notifications that the system has shown by `epochMs`. */
  deliverUntil(epochMs) {
    const due = [...this.triggers.values()].filter(
      ({ trigger, isArmed }) => isArmed && trigger.timestamp <= epochMs,
    );
    due.forEach(({ notification }) => this.triggers.delete(notification.id));
    const shown = this.permission === 'granted' ? due.map(({ notification }) => notification) : [];
    this.displayed.push(...shown);
    return shown;
  }

  addListener() {}

  removeListeners() {}

  async getNotificationSettings() {
    const status = isAndroid && this.permission === 'undetermined' ? 'denied' : this.permission;
    return {
      authorizationStatus: AUTHORIZATION[status],
      android: { alarm: Number(this.allowsExactAlarms) },
    };
  }

  async requestPermission() {
    this.promptCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getNotificationSettings();
  }

  async createChannel(channel) {
    if (!this.channels.has(channel.id)) this.channels.set(channel.id, channel);
  }

  async isChannelBlocked(channelId) {
    return this.blockedChannelIds.includes(channelId);
  }

  async setNotificationCategories(categories) {
    this.categories = categories;
  }

  async createTriggerNotification(notification, trigger) {
    if (isAndroid && !this.channels.has(notification.android.channelId)) {
      throw new Error(`Unknown channel ${notification.android.channelId}`);
    }
    if (!this.triggers.has(notification.id) && this.triggers.size >= MAX_TRIGGER_COUNT) {
      throw new Error(`More than ${MAX_TRIGGER_COUNT} pending triggers`);
    }
    const isExact = isAndroid && EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
    const isArmed = !isExact || this.allowsExactAlarms;
    this.triggers.set(notification.id, { notification, trigger, isArmed });
  }

  async getTriggerNotifications() {
    return [...this.triggers.values()];
  }

  async cancelTriggerNotification(id) {
    this.triggers.delete(id);
  }

  async cancelAllNotificationsWithIds(ids) {
    ids.forEach((id) => this.triggers.delete(id));
  }

  async cancelDisplayedNotifications() {
    this.displayed = [];
  }

  async getInitialNotification() {
    const { initialNotification } = this;
    this.initialNotification = null;
    return initialNotification;
  }
}

export const notifeeModule = new NotifeeModuleDouble();

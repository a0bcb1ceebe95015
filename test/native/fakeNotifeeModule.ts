import {DeviceEventEmitter, NativeModules} from 'react-native';

/** Replaces only Notifee's native half, so its JavaScript validation still runs. Import it first. */
export const fakeNotifeeModule = {
  ANDROID_API_LEVEL: 34,
  scheduled: new Map(),
  settings: {authorizationStatus: 1, android: {alarm: 1}},
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  isChannelBlocked: jest.fn(async () => false),
  openNotificationSettings: jest.fn(),
  getNotificationSettings: async () => fakeNotifeeModule.settings,
  requestPermission: async () => fakeNotifeeModule.settings,
  getTriggerNotificationIds: async () => [
    ...fakeNotifeeModule.scheduled.keys(),
  ],
  async createTriggerNotification(notification, trigger) {
    fakeNotifeeModule.scheduled.set(notification.id, {notification, trigger});
  },
  async cancelNotification(id) {
    fakeNotifeeModule.scheduled.delete(id);
  },
  async cancelAllNotificationsWithIds(ids) {
    ids.forEach(id => fakeNotifeeModule.scheduled.delete(id));
  },
};

NativeModules.NotifeeApiModule = fakeNotifeeModule;

export function emitNotifeeEvent(event) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

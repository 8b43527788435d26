import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { createNotifications } from '../../../../src/services/device/native/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'notification-1',
  title: 'Pix received',
  body: 'From <b>Ana</b> & Cia',
  channelName: 'Account',
  data: { saleId: 'sale-1' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

let notifications;

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function getDisplayedBodies() {
  return notifee.displayNotification.mock.calls.map(([notification]) => notification.body);
}

async function collectPresses() {
  const presses = [];
  notifications.subscribeToPresses(data => presses.push(data));
  await new Promise(setImmediate);
  return presses;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifications = createNotifications(createMemoryStorage());
});

describe('permission', () => {
  it('is undetermined before the first request, although Android reports DENIED', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('is denied after a refused request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await notifications.requestPermission()).toBe(false);
    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe('display', () => {
  it('shows nothing without the permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await notifications.display(NOTIFICATION);

    expect(getDisplayedBodies()).toEqual([]);
  });

  it.each([
    ['android', 'From &lt;b&gt;Ana&lt;/b&gt; &amp; Cia'],
    ['ios', 'From <b>Ana</b> & Cia'],
  ])('keeps markup as text on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await notifications.display(NOTIFICATION);

    expect(getDisplayedBodies()).toEqual([expectedBody]);
  });
});

describe('subscribeToPresses', () => {
  it('delivers a press in the foreground', async () => {
    const presses = await collectPresses();

    await notifee.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(presses).toEqual([{ saleId: 'sale-1' }]);
  });

  it('ignores a dismissal', async () => {
    const presses = await collectPresses();

    await notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(presses).toEqual([]);
  });

  it('replays a background press to the first listener only', async () => {
    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await collectPresses()).toEqual([{ saleId: 'sale-1' }]);
    expect(await collectPresses()).toEqual([]);
  });

  it('delivers the press that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await collectPresses()).toEqual([{ saleId: 'sale-1' }]);
  });

  it('does not repeat the launching press after another press', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    await collectPresses();
    const detail = { notification: { ...NOTIFICATION, id: 'notification-2' } };
    await notifee.onForegroundEvent.mock.lastCall[0]({ ...PRESS_EVENT, detail });

    expect(await collectPresses()).toEqual([]);
  });

  it('delivers a launching press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await collectPresses()).toEqual([{ saleId: 'sale-1' }]);
  });
});

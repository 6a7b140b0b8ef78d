import * as Notifications from 'expo-notifications';

import { createAndroidReminderScheduler, createIosReminderScheduler } from './notification-reminder-scheduler';

// The automatic mock keeps the library's real enums and has only the functions that the library exports.
jest.mock('expo-notifications');

const REMINDER = { id: 'reminder-2027-01-09', date: '2027-01-09', timeOfDay: '19:05', title: 'Title', body: 'Body' };
const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => jest.resetAllMocks());

describe('scheduleReminder', () => {
  it('uses a calendar trigger without a time zone on iOS', async () => {
    await createIosReminderScheduler().scheduleReminder(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-2027-01-09',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'calendar', year: 2027, month: 1, day: 9, hour: 19, minute: 5 },
    });
  });

  it("uses a date trigger on the reminder's channel on Android", async () => {
    await createAndroidReminderScheduler().scheduleReminder(REMINDER);

    const trigger = { type: 'date', date: new Date(2027, 0, 9, 19, 5).getTime(), channelId: 'daily-reminder' };
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(expect.objectContaining({ trigger }));
  });
});

it('lists the identifiers of the pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: REMINDER.id }]);

  expect(await createIosReminderScheduler().listPendingIds()).toEqual([REMINDER.id]);
});

describe('the permission on iOS', () => {
  it.each([
    ['granted', GRANTED_RESPONSE],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('can be %s', async (expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createIosReminderScheduler().getPermission()).toBe(expectedPermission);
  });
});

describe('the permission on Android', () => {
  it.each([
    ['granted', 'once allowed', GRANTED_RESPONSE],
    ['undetermined', 'before the first prompt', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', 'after a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', 'if it is held with notifications off', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s %s', async (expectedPermission, _situation, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createAndroidReminderScheduler().getPermission()).toBe(expectedPermission);
  });

  it('is denied if the user has turned the channel off', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
    Notifications.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await createAndroidReminderScheduler().getPermission()).toBe('denied');
  });

  it('is requested after the channel is created', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);

    await createAndroidReminderScheduler().requestPermission();

    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelCallOrder);
  });
});

describe('subscribeToTaps', () => {
  it('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createIosReminderScheduler().subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app to the first subscription only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({});
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();
    const scheduler = createIosReminderScheduler();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

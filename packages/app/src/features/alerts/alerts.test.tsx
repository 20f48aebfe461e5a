import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotification, buildSignalDetail, createFakeServices, pressButton, renderApp } from '../../../dev/testing';

const NOTIFICATION = buildNotification();
const ALERT_DETAIL_SUBTITLE = 'Entry alert · RSI recovery';

function createServices() {
  const services = createFakeServices();
  const { transport } = services;
  let isRead = false;
  const markRead = () => void (isRead = true);
  transport.respond('GET /notifications', () => ({
    results: [{ ...NOTIFICATION, is_read: isRead }],
    next_cursor: null,
  }));
  transport.respond('GET /notifications/summary', () => ({ unread_count: isRead ? 0 : 1 }));
  transport.respond('POST /notifications/{notification_id}/read', markRead);
  transport.respond('POST /notifications/read-all', markRead);
  transport.respond('GET /signals/{signal_id}', buildSignalDetail());
  return services;
}

test('the header badge leads to an alert, which opening marks as read', async () => {
  const { services } = await renderApp({ services: createServices() });

  await pressButton('Alerts, 1 new');
  await pressButton(/^Unread\. Buy RELIANCE/);

  expect(await screen.findByText(ALERT_DETAIL_SUBTITLE)).toBeVisible();
  expect(services.transport.getRequests('POST /notifications/{notification_id}/read')).toHaveLength(1);
});

test('marks everything up to the newest listed alert as read', async () => {
  const { services } = await renderApp({ services: createServices(), route: ['Inbox'] });

  await pressButton('Mark all read');

  await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
  expect(services.transport.getRequests('POST /notifications/read-all')[0].body).toEqual({
    until: NOTIFICATION.created_at,
  });
});

test('a notification pressed before launch opens Alert Detail', async () => {
  const services = createServices();
  services.push.openMessage(NOTIFICATION);

  await renderApp({ services });

  expect(await screen.findByText(ALERT_DETAIL_SUBTITLE)).toBeVisible();
});

test('without permission, an alert appears in the app and opens when pressed', async () => {
  const services = createServices();
  services.push.setPermission('denied');
  await renderApp({ services });

  await act(() => services.push.emitSignal('signal-1'));
  await fireEvent.press(await screen.findByText('Strategy alert'));

  expect(await screen.findByText(ALERT_DETAIL_SUBTITLE)).toBeVisible();
});

test('the permission banner opens the system settings if the permission stays denied', async () => {
  const services = createServices();
  services.push.setPermission('denied');
  services.transport.respond('GET /deployments/summary', { active_count: 1, max_active_count: 5, monitoring_count: 1 });
  await renderApp({ services });

  await pressButton('Turn on');

  await waitFor(() => expect(services.push.hasOpenedSettings()).toBe(true));
});

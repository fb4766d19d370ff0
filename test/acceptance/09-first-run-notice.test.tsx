import { screen } from '@testing-library/react-native';
import { createPhone, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const queryHomeHeading = () => screen.queryByRole('heading', { name: 'SOS Beacon' });

it('shows the notice instead of Home on a fresh install', async () => {
  await renderApp('/', createPhone({ isNoticeAcknowledged: false }));

  expect(screen.getByText('Call for help first')).toBeOnTheScreen();
  expect(queryHomeHeading()).toBeNull();
});

it('shows the notice instead of a deep-linked screen', async () => {
  await renderApp('/send', createPhone({ isNoticeAcknowledged: false }));

  expect(screen.getByText('Call for help first')).toBeOnTheScreen();
});

it('opens Home once the notice is acknowledged', async () => {
  await renderApp('/', createPhone({ isNoticeAcknowledged: false }));

  await pressControl('I understand');

  expect(queryHomeHeading()).toBeOnTheScreen();
});

it('does not show the notice again after a restart', async () => {
  const phone = await renderApp('/', createPhone({ isNoticeAcknowledged: false }));
  await pressControl('I understand');

  await relaunchApp(phone);

  expect(queryHomeHeading()).toBeOnTheScreen();
});

it('shows the notice again when the acknowledged version is older', async () => {
  const phone = createPhone();
  phone.hardware.databaseFile.run('UPDATE Settings SET noticeVersion = noticeVersion - 1');

  await relaunchApp(phone);

  expect(screen.getByText('Call for help first')).toBeOnTheScreen();
});

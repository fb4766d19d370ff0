import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { flushPromises } from '../../../test/support/advanceSeconds';
import { createTestPhone } from '../../../test/support/createTestPhone';

async function getPromptedPermission(phone) {
  await flushPromises();
  phone.services.setup.refreshPermissions();
  await flushPromises();
  return phone.services.setup.store.getState().promptedPermission;
}

async function createDismissedPhone() {
  const phone = createTestPhone();
  await getPromptedPermission(phone);
  phone.services.setup.dismissPrompt();
  return phone;
}

it('prompts for the location on a new installation', async () => {
  expect(await getPromptedPermission(createTestPhone())).toBe('location');
});

it('does not prompt once the permissions of an SOS are granted', async () => {
  const phone = createTestPhone();
  for (const name of ['location', 'nearby', 'notifications'])
    setFakePermission(phone.device, name, 'granted');

  expect(await getPromptedPermission(phone)).toBeNull();
});

it('keeps a dismissal across a restart', async () => {
  const phone = await createDismissedPhone();

  phone.restartApp();

  expect(await getPromptedPermission(phone)).toBeNull();
});

it.each(['nearby', 'camera'])('prompts after a dismissal when the %s permission is refused', async (name) => {
  const phone = await createDismissedPhone();

  setFakePermission(phone.device, name, 'refused');

  expect(await getPromptedPermission(phone)).toBe(name);
});

it('prompts again when a dismissed permission is granted and later reset', async () => {
  const phone = await createDismissedPhone();
  setFakePermission(phone.device, 'location', 'granted');
  await getPromptedPermission(phone);

  setFakePermission(phone.device, 'location', 'undetermined');
  phone.restartApp();

  expect(await getPromptedPermission(phone)).toBe('location');
});

it.each([
  ['ios', ['location', 'contact']],
  ['android', ['location', 'resetExemption', 'contact']],
])('omits the completed steps on %s', async (platform, expectedSteps) => {
  const phone = createTestPhone({ platform });
  setFakePermission(phone.device, 'notifications', 'granted');
  phone.services.settings.updateSettings({ senderTag: 'Trail2' });
  await getPromptedPermission(phone);

  expect(phone.services.setup.getOpenSteps()).toEqual(expectedSteps);
});

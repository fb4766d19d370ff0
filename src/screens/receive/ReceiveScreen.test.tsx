import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCorruptedTransmission } from '../../../dev/fakes/createCorruptedTransmission';
import { setFakePermission } from '../../../dev/fakes/fakeDevice';
import { playIntoMicrophone } from '../../../test/support/acousticChannel';
import { getInboxEntries, getSystemEvents } from '../../../test/support/phoneQueries';
import { applyChange, createPhone, pressControl, renderApp } from '../../../test/support/renderApp';
import { encodeTransmission } from '../../core/acoustic/encodeTransmission';

describe('the Acoustic tab', () => {
  const openAcousticTab = (phone = createPhone()) => renderApp('/receive?tab=acoustic', phone);
  const playText = (phone: Parameters<typeof playIntoMicrophone>[0], text: string) =>
    applyChange(() => playIntoMicrophone(phone, encodeTransmission(text, 'basic')));

  it('opens the microphone', async () => {
    const phone = await openAcousticTab();

    expect(phone.device.getState().isMicrophoneOpen).toBe(true);
  });

  it('closes the microphone when the tab is left', async () => {
    const phone = await openAcousticTab();

    await pressControl('Mesh', 'tab');

    expect(phone.device.getState().isMicrophoneOpen).toBe(false);
  });

  it('closes the microphone in the background', async () => {
    const phone = await openAcousticTab();

    await applyChange(() => phone.device.setState({ appStatus: 'background' }));

    expect(phone.device.getState().isMicrophoneOpen).toBe(false);
  });

  it('listens again on return to the foreground', async () => {
    const phone = await openAcousticTab();
    await applyChange(() => phone.device.setState({ appStatus: 'background' }));

    await applyChange(() => phone.device.setState({ appStatus: 'active' }));

    expect(phone.device.getState().isMicrophoneOpen).toBe(true);
  });

  it('listens once the microphone is allowed in the system settings', async () => {
    const phone = await openAcousticTab(createPhone({ permissionAnswer: 'refused' }));
    await applyChange(() => phone.device.setState({ appStatus: 'background' }));
    setFakePermission(phone.device, 'microphone', 'granted');

    await applyChange(() => phone.device.setState({ appStatus: 'active' }));

    expect(screen.getByText('Microphone on')).toBeOnTheScreen();
  });

  it('does not silence a running sound', async () => {
    const phone = createPhone();
    phone.services.sound.startSound({ kind: 'sound', id: 'rescue-whistle' });

    await openAcousticTab(phone);

    expect(phone.device.getState().playbackTitle).toBe('Rescue whistle');
  });

  it('moves a location suffix into the entry', async () => {
    const phone = await openAcousticTab();

    await playText(phone, 'SOS @46.56037,7.83851');

    expect(getInboxEntries(phone)).toMatchObject([
      { text: 'SOS – need help', location: { lat: 46.56037, lon: 7.83851 } },
    ]);
  });

  it('links to the entry of a repeated message', async () => {
    const phone = await openAcousticTab();
    await playText(phone, 'Lost');

    await playText(phone, 'Lost');

    expect(screen.getByText('Heard again. It is already in your inbox.')).toBeOnTheScreen();
  });

  it('states that a repeated message was deleted', async () => {
    const phone = await openAcousticTab();
    await playText(phone, 'Lost');
    await applyChange(() => phone.services.inbox.deleteEntry(getInboxEntries(phone)[0].id));

    await playText(phone, 'Lost');

    expect(screen.getByText('Heard again. You deleted this message, so it is not saved.')).toBeOnTheScreen();
  });

  it('updates the open entry, because it keeps listening', async () => {
    const phone = await openAcousticTab();
    await playText(phone, 'Lost @46.56037,7.83851');
    await applyChange(() =>
      router.push({ pathname: '/message', params: { id: getInboxEntries(phone)[0].id } }),
    );

    await playText(phone, 'Lost @46.56047,7.83851');

    expect(screen.getByText(/46\.56047/)).toBeOnTheScreen();
  });

  it('keeps the microphone open on the plot', async () => {
    const phone = await openAcousticTab();

    await applyChange(() => router.push('/plot'));

    expect(phone.device.getState().isMicrophoneOpen).toBe(true);
  });

  it('closes the microphone on a screen that shows no entry', async () => {
    const phone = await openAcousticTab();

    await applyChange(() => router.push('/send'));

    expect(phone.device.getState().isMicrophoneOpen).toBe(false);
  });

  it('vibrates when a message cannot be decoded', async () => {
    const phone = await openAcousticTab();

    await applyChange(() => playIntoMicrophone(phone, createCorruptedTransmission('Lost')));

    expect(getSystemEvents(phone, 'haptic')).toEqual([{ type: 'haptic', effect: 'error' }]);
  });

  it('clears the decode error at the next success', async () => {
    const phone = await openAcousticTab();
    await applyChange(() => playIntoMicrophone(phone, createCorruptedTransmission('Lost')));

    await playText(phone, 'Lost');

    expect(screen.queryByText('Could not decode – ask sender to repeat')).toBeNull();
  });

  it('shows a message that it cannot save', async () => {
    const phone = await openAcousticTab();
    phone.device.setState({ isDiskFull: true });

    await playText(phone, 'HELP AT CAMP 2');

    expect(screen.getByText('HELP AT CAMP 2')).toBeOnTheScreen();
  });
});

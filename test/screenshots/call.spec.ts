import { describeScreen } from './support/describeScreen';

const FUJI = { lat: 35.3606, lon: 138.7274, accuracyMeters: 8, altitudeMeters: 3776 };

describeScreen(
  'call-private-number',
  { route: '/', device: { location: FUJI } },
  async (phone, { captureState }) => {
    await phone.getByRole('button', { name: 'Call 112' }).click();
    await captureState('call-without-position');

    await phone.getByRole('button', { name: 'Allow location' }).click();
    await phone.getByText('138.72740 E', { exact: true }).waitFor();
    await phone.getByRole('button', { name: 'Call 119 now' }).waitFor();
    await captureState('call-abroad');

    await phone.getByRole('button', { name: /^Japan/ }).click();
    await captureState('call-country');

    await phone.getByRole('textbox', { name: 'Search for a country' }).fill('nor');
    await captureState('call-country-search');

    await phone.getByRole('button', { name: /^Norway/ }).click();
    await phone.runScript(({ services }) =>
      services.settings.updateSettings({
        emergencyNumber: '+442079460000',
        emergencyNumberCountryCode: 'NO',
      }),
    );
    await phone.getByRole('button', { name: 'Call +442079460000 now' }).waitFor();
  },
);

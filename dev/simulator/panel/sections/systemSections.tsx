import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { getLocale, LANGUAGES } from '../../../../src/i18n/locales';
import { selectLanguage } from '../../../../src/i18n/selectLanguage';
import type { PermissionName } from '../../../../src/ports/Permissions';
import type { Preferences } from '../../../../src/ports/SystemPreferences';
import { setFakePermission } from '../../../fakes/fakeDevice';
import { Section, Select, Slider, Toggle } from '../controls';
import { DeviceToggle } from '../DeviceToggle';
import type { PhoneProps } from '../PhoneConnection';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'nearby', label: 'Nearby devices' },
  { name: 'location', label: 'Location' },
  { name: 'microphone', label: 'Microphone' },
  { name: 'camera', label: 'Camera' },
  { name: 'notifications', label: 'Notifications' },
];

const LANGUAGE_NAMES: Record<string, string> = Object.fromEntries(
  LANGUAGES.map((language) => [language, getLocale(language).name]),
);

const TIME_ZONES: Record<string, string> = {
  'America/Denver': 'Denver',
  'America/Sao_Paulo': 'São Paulo',
  'Asia/Tokyo': 'Tokyo',
  'Europe/Zurich': 'Zurich',
  UTC: 'UTC',
};

const REGIONS: Record<string, string> = {
  AU: 'Australia',
  JP: 'Japan',
  MX: 'Mexico',
  NZ: 'New Zealand',
  ES: 'Spain',
  CH: 'Switzerland',
  GB: 'United Kingdom',
  US: 'United States',
  '': 'Unknown',
};

export function SystemSection({ phone }: PhoneProps): ReactNode {
  return (
    <Section title="System">
      <DeviceToggle phone={phone} label="Incoming call" inputName="isCallActive" />
      <DeviceToggle phone={phone} label="Disk full" inputName="isDiskFull" />
    </Section>
  );
}

export function PermissionSection({ phone: { device } }: PhoneProps): ReactNode {
  const { permissions, permissionAnswer } = useStore(device);
  return (
    <Section title="Permissions">
      {PERMISSIONS.map(({ name, label }) => (
        <Select
          key={name}
          label={label}
          value={permissions[name]}
          options={{ undetermined: 'Not asked', granted: 'Granted', refused: 'Refused' }}
          onChange={(status) => setFakePermission(device, name, status)}
        />
      ))}
      <Select
        label="Answer to prompts"
        value={permissionAnswer}
        options={{ granted: 'Allow', refused: 'Refuse' }}
        onChange={(value) => device.setState({ permissionAnswer: value })}
      />
    </Section>
  );
}

export function PreferenceSection({ phone: { device } }: PhoneProps): ReactNode {
  const preferences = useStore(device, (state) => state.preferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    device.setState({ preferences: { ...preferences, ...changes } });
  }

  return (
    <Section title="Language and accessibility">
      <Select
        label="Language"
        value={selectLanguage(preferences.languageTags).language}
        options={LANGUAGE_NAMES}
        onChange={(tag) => updatePreferences({ languageTags: [tag] })}
      />
      <Select
        label="Region"
        value={preferences.regionCode ?? ''}
        options={REGIONS}
        onChange={(code) => updatePreferences({ regionCode: code || null, isMetric: code !== 'US' })}
      />
      <Select
        label="Time zone"
        value={preferences.timeZone ?? 'UTC'}
        options={TIME_ZONES}
        onChange={(timeZone) => updatePreferences({ timeZone })}
      />
      <Slider
        label="Text size"
        value={preferences.fontScale * 100}
        min={100}
        max={200}
        onChange={(percent) => updatePreferences({ fontScale: percent / 100 })}
      />
      <Toggle
        label="Reduced motion"
        value={preferences.isMotionReduced}
        onChange={(isMotionReduced) => updatePreferences({ isMotionReduced })}
      />
    </Section>
  );
}

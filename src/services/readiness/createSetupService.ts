import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhonePlatform } from '../../ports/Ports';
import type { SettingsService } from '../settings/createSettingsService';
import type { PermissionService } from '../system/createPermissionService';

/** In the order of the set-up. The torch needs no camera permission, but a refusal disables it. */
const SOS_PERMISSIONS = ['location', 'nearby', 'notifications', 'camera'] as const;

type SosPermission = (typeof SOS_PERMISSIONS)[number];

export type SetupStep = SosPermission | 'resetExemption' | 'senderTag' | 'contact';

/** Determines when Home shows the guided set-up, and which steps it has. */
export interface SetupService {
  /** `promptedPermission` is the first missing permission that the user has not dismissed. */
  store: StoreApi<{ promptedPermission: SosPermission | null }>;
  /** Queries the permissions. It shows no prompt. */
  refreshPermissions: () => void;
  getOpenSteps: () => SetupStep[];
  /** Applies to the permissions that are missing now, until each has been granted. */
  dismissPrompt: () => void;
}

interface Dependencies {
  permissions: PermissionService;
  platform: PhonePlatform;
  settings: SettingsService;
}

export function createSetupService({ permissions, platform, settings }: Dependencies): SetupService {
  const store: SetupService['store'] = createStore(() => ({ promptedPermission: findPromptedPermission() }));

  function getMissingPermissions(): SosPermission[] {
    const statuses = permissions.store.getState();
    return SOS_PERMISSIONS.filter(
      (name) => statuses[name] === 'refused' || (statuses[name] === 'undetermined' && name !== 'camera'),
    );
  }

  function findPromptedPermission(): SosPermission | null {
    const { dismissedPermissions } = settings.store.getState();
    return getMissingPermissions().find((name) => !dismissedPermissions.includes(name)) ?? null;
  }

  function publishState(): void {
    store.setState({ promptedPermission: findPromptedPermission() });
  }

  function removeGrantedDismissals(): void {
    const { dismissedPermissions } = settings.store.getState();
    const remainingNames = dismissedPermissions.filter(
      (name) => permissions.store.getState()[name] !== 'granted',
    );
    if (remainingNames.length < dismissedPermissions.length) {
      settings.updateSettings({ dismissedPermissions: remainingNames });
    }
  }

  function getOpenSteps(): SetupStep[] {
    const { contactNumber, senderTag } = settings.store.getState();
    const steps: SetupStep[] = getMissingPermissions();
    if (permissions.store.getState().resetExemption === 'undetermined') steps.push('resetExemption');
    if (senderTag === '') steps.push('senderTag');
    if (contactNumber === null) steps.push('contact');
    return steps;
  }

  permissions.store.subscribe(() => {
    removeGrantedDismissals();
    publishState();
  });
  settings.store.subscribe(publishState);

  return {
    store,
    refreshPermissions: () => {
      for (const name of SOS_PERMISSIONS) void permissions.refreshPermission(name);
      if (platform === 'android') void permissions.refreshPermission('resetExemption');
    },
    getOpenSteps,
    dismissPrompt: () => settings.updateSettings({ dismissedPermissions: getMissingPermissions() }),
  };
}

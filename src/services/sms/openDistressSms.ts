import { selectLocation } from '../../core/incident/revisionRule';
import { TEMPLATE_TEXTS } from '../../core/message/templates';
import { composeDistressSms } from '../../i18n/composeDistressSms';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { ToastService } from '../feedback/createToastService';
import { getOpenRevision, type IncidentService } from '../incident/IncidentService';
import type { LocationService } from '../location/createLocationService';
import type { LocalizationService } from '../settings/createLocalizationService';
import type { SettingsService } from '../settings/createSettingsService';
import type { SteadyClock } from '../time/createSteadyClock';

interface Dependencies {
  errorReporter: ErrorReporter;
  incident: IncidentService;
  localization: LocalizationService;
  location: LocationService;
  ports: Pick<Ports, 'battery' | 'clock' | 'systemApps'>;
  settings: SettingsService;
  steadyClock: SteadyClock;
  t: Translate;
  toasts: ToastService;
}

async function readBatteryPercent({ errorReporter, ports }: Dependencies): Promise<number | null> {
  try {
    return (await ports.battery.readBattery()).levelPercent;
  } catch (error) {
    errorReporter.logError('readBattery', error);
    return null;
  }
}

/** Ignores `isLocationIncluded`, which controls broadcasts: the user chooses the recipient of an SMS. */
function createBody(dependencies: Dependencies, batteryPercent: number | null): string {
  const { incident, localization, location, ports, steadyClock, t } = dependencies;
  const nowSteadyMs = steadyClock.getSteadyMs();
  const content = incident.previewContent(
    getOpenRevision(incident.store.getState())?.text ?? TEMPLATE_TEXTS.sos,
  );
  const latestLocation = selectLocation(content.location, location.store.getState().fix, nowSteadyMs);
  return composeDistressSms(
    { ...content, batteryPercent, location: latestLocation },
    {
      t,
      formatter: localization.store.getState().formatter,
      clock: steadyClock,
      nowUnixMs: ports.clock.getUnixMs(),
    },
  );
}

/** Opens the system's SMS composer. It reports only a failure, since no platform confirms delivery. Never rejects. */
export async function openDistressSms(dependencies: Dependencies): Promise<void> {
  const { errorReporter, ports, settings, t, toasts } = dependencies;
  const body = createBody(dependencies, await readBatteryPercent(dependencies));
  try {
    await ports.systemApps.openSmsComposer({ recipient: settings.store.getState().contactNumber, body });
  } catch (error) {
    errorReporter.logError('openSmsComposer', error);
    toasts.showToast({ tone: 'error', title: t('sms.failed'), detail: t('sms.failedDetail') });
  }
}

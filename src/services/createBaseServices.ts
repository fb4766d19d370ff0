import type { Translate } from '../i18n/Translate';
import type { Database } from '../ports/Database';
import type { Ports } from '../ports/Ports';
import { openStorage, type Storage } from '../storage/openStorage';
import { createDisplayService, type DisplayService } from './createDisplayService';
import { createErrorReporter, type ErrorReporter } from './createErrorReporter';
import { createLocalizationService, type LocalizationService } from './createLocalizationService';
import { createPermissionService, type PermissionService } from './createPermissionService';
import { createSettingsService, type SettingsService } from './createSettingsService';
import { createToastService, type ToastService } from './createToastService';
import { createInboxService } from './inbox/createInboxService';
import type { InboxService } from './inbox/InboxService';
import { createSteadyClock, type SteadyClock } from './time/createSteadyClock';

/** The services that every feature builds on. */
export interface BaseServices {
  ports: Ports;
  database: Database;
  display: DisplayService;
  errorReporter: ErrorReporter;
  inbox: InboxService;
  localization: LocalizationService;
  permissions: PermissionService;
  settings: SettingsService;
  steadyClock: SteadyClock;
  storage: Storage;
  t: Translate;
  toasts: ToastService;
}

export function createBaseServices(ports: Ports): BaseServices {
  const { appLifecycle, bootClock, clock, logger } = ports;
  const storage = openStorage(ports.databaseProvider, logger);
  const { database } = storage;
  const steadyClock = createSteadyClock({ appLifecycle, bootClock, clock, database, logger });
  const localization = createLocalizationService(ports);
  const toasts = createToastService(ports);
  const { t } = localization;
  const errorReporter = createErrorReporter({ logger, toasts, t });
  const inbox = createInboxService({ clock, database, errorReporter, steadyClock });

  function reportFailover(): void {
    toasts.showToast({
      tone: 'error',
      title: t('home.storageFailed'),
      detail: t('home.storageFailedDetail'),
    });
  }

  // Deferred, because the statement that failed may be part of a render.
  storage.subscribeToFailover(() => clock.startTimeout(reportFailover, 0));

  return {
    ports,
    database,
    display: createDisplayService(ports),
    errorReporter,
    inbox,
    localization,
    permissions: createPermissionService(ports),
    settings: createSettingsService({ clock, database, errorReporter }),
    steadyClock,
    storage,
    t,
    toasts,
  };
}

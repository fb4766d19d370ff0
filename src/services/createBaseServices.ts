import type { Translate } from '../i18n/Translate';
import type { Database } from '../ports/Database';
import type { Ports } from '../ports/Ports';
import { openStorage } from '../storage/openStorage';
import { createDisplayService, type DisplayService } from './createDisplayService';
import { createErrorReporter, type ErrorReporter } from './createErrorReporter';
import { createLocalizationService, type LocalizationService } from './createLocalizationService';
import { createPermissionService, type PermissionService } from './createPermissionService';
import { createSettingsService, type SettingsService } from './createSettingsService';
import { createToastService, type ToastService } from './createToastService';
import { createInboxService, type InboxService } from './inbox/createInboxService';

/** The services that every feature builds on. */
export interface BaseServices {
  ports: Ports;
  database: Database;
  isStoragePersistent: boolean;
  display: DisplayService;
  errorReporter: ErrorReporter;
  inbox: InboxService;
  localization: LocalizationService;
  permissions: PermissionService;
  settings: SettingsService;
  t: Translate;
  toasts: ToastService;
}

export function createBaseServices(ports: Ports): BaseServices {
  const { clock, logger } = ports;
  const { database, isPersistent } = openStorage(ports.databaseProvider, logger);
  const localization = createLocalizationService(ports);
  const toasts = createToastService(ports);
  const errorReporter = createErrorReporter({ logger, toasts, t: localization.t });

  return {
    ports,
    database,
    isStoragePersistent: isPersistent,
    display: createDisplayService(ports),
    errorReporter,
    inbox: createInboxService({ clock, database, errorReporter }),
    localization,
    permissions: createPermissionService(ports),
    settings: createSettingsService({ clock, database, errorReporter }),
    t: localization.t,
    toasts,
  };
}

import type { InboxEntry } from '../../core/message/message';
import { type ReportFormat, selectReportEntries } from '../../core/report/reportEntries';
import { composeGpxReport, composeTextReport, type ReportContent } from '../../i18n/report/composeReport';
import type { Translate } from '../../i18n/Translate';
import type { Ports } from '../../ports/Ports';
import type { ErrorReporter } from '../feedback/createErrorReporter';
import type { ToastService } from '../feedback/createToastService';
import type { SteadyClock } from '../time/createSteadyClock';

/** Android passes shared text in a transaction of at most 1 MB, with several UTF-16 copies of the text. */
const MAX_INLINE_TEXT_LENGTH = 50_000;
const FILE_STEM = 'sos-report';

interface Dependencies {
  errorReporter: ErrorReporter;
  ports: Pick<Ports, 'clock' | 'shareSheet' | 'systemApps'>;
  steadyClock: SteadyClock;
  t: Translate;
  toasts: ToastService;
}

function openSystemApp(
  { ports: { clock, shareSheet, systemApps }, steadyClock, t }: Dependencies,
  content: ReportContent,
  format: ReportFormat,
): Promise<void> {
  const utcOffsetMinutes = -new Date(clock.getUnixMs()).getTimezoneOffset();
  const context = { t, clock: steadyClock, utcOffsetMinutes };
  if (format === 'gpx') {
    return shareSheet.shareFile({
      name: `${FILE_STEM}.gpx`,
      format,
      content: composeGpxReport(context, content),
    });
  }
  const text = composeTextReport(context, content);
  if (format === 'sms') return systemApps.openSmsComposer({ recipient: null, body: text });
  if (text.length <= MAX_INLINE_TEXT_LENGTH) return shareSheet.shareText(text);
  return shareSheet.shareFile({ name: `${FILE_STEM}.txt`, format, content: text });
}

/**
 * Opens the share sheet or the SMS composer, and returns the entries that the report contains. No platform
 * confirms delivery, so it marks none as reported. On failure it shows an error toast and returns null.
 */
export async function shareReport(
  dependencies: Dependencies,
  chosenEntries: readonly InboxEntry[],
  format: ReportFormat,
): Promise<InboxEntry[] | null> {
  const { errorReporter, t, toasts } = dependencies;
  const entries = selectReportEntries(chosenEntries, format);
  try {
    await openSystemApp(
      dependencies,
      { entries, omittedCount: chosenEntries.length - entries.length },
      format,
    );
    return entries;
  } catch (error) {
    errorReporter.logError('shareReport', error);
    toasts.showToast({ tone: 'error', title: t('report.failed'), detail: t('report.failedDetail') });
    return null;
  }
}

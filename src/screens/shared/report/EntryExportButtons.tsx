import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import type { Coordinates } from '../../../core/geo/location';
import { getEntryReference } from '../../../core/inbox/entryStatus';
import type { InboxEntry } from '../../../core/message/message';
import { Button } from '../../../ui/Button';
import { Column, Pair } from '../../../ui/layout';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { ShareButton } from './ShareButton';

function MapButton({
  entryId,
  location: { lat, lon },
}: {
  entryId: string;
  location: Coordinates;
}): ReactNode {
  const { t } = useTranslation();
  const { systemApps } = useServices();
  const marker = { lat, lon, label: `SOS ${getEntryReference(entryId)}` };
  return <Button icon={MapIcon} label={t('report.openMap')} onPress={() => systemApps.openMap(marker)} />;
}

export function EntryExportButtons({ entry }: { entry: InboxEntry }): ReactNode {
  const shareButton = <ShareButton entries={[entry]} />;
  if (!entry.location) return <Column>{shareButton}</Column>;
  return (
    <Pair>
      <MapButton entryId={entry.id} location={entry.location} />
      {shareButton}
    </Pair>
  );
}

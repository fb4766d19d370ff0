import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Channel } from '../../core/message/message';
import { Callout } from '../../ui/Callout';
import { useTranslation } from '../../ui/useTranslation';
import { MeshLimitNote } from '../shared/mesh/MeshLimitNote';
import { MeshWarning } from '../shared/mesh/MeshWarning';
import { useServices } from '../shared/useServices';

function AcousticNotes(): ReactNode {
  const { t } = useTranslation();
  const isSoundPlaying = useStore(useServices().sound.store, (state) => state.session !== null);
  return (
    <>
      <Callout icon={AudioLines} text={t('send.acousticNote')} />
      {isSoundPlaying && <Callout isWarning text={t('send.stopsSound')} />}
    </>
  );
}

export function ChannelNotes({ channel }: { channel: Channel }): ReactNode {
  return (
    <>
      {channel === 'mesh' && <MeshWarning />}
      {channel === 'acoustic' && <AcousticNotes />}
      <MeshLimitNote />
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';

/** Asks for confirmation before it disables the mesh during a broadcast. */
export function MeshSwitch(): ReactNode {
  const { t } = useTranslation();
  const { broadcast, forwarding, settings } = useServices();
  const isEnabled = useStore(settings.store, (state) => state.meshEnabled);
  const [isConfirming, setIsConfirming] = useState(false);

  function setMeshEnabled(meshEnabled: boolean): void {
    setIsConfirming(false);
    settings.updateSettings({ meshEnabled });
  }

  function requestChange(meshEnabled: boolean): void {
    const isBroadcasting =
      broadcast.store.getState().progress !== null || forwarding.store.getState().broadcasts.length > 0;
    if (!meshEnabled && isBroadcasting) setIsConfirming(true);
    else setMeshEnabled(meshEnabled);
  }

  return (
    <>
      <SwitchRow
        title={t('settings.mesh.title')}
        detail={t('mesh.platformLimit')}
        isOn={isEnabled}
        onChange={requestChange}
      />
      {isConfirming && (
        <Sheet
          title={t('settings.mesh.confirmTitle')}
          body={t('settings.mesh.confirmBody')}
          onClose={() => setIsConfirming(false)}
          actions={
            <>
              <Button label={t('settings.mesh.turnOff')} onPress={() => setMeshEnabled(false)} />
              <Button
                variant="primary"
                label={t('settings.mesh.keepOn')}
                onPress={() => setIsConfirming(false)}
              />
            </>
          }
        />
      )}
    </>
  );
}

import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useTranslation } from '../../ui/useTranslation';
import { useServices } from '../shared/useServices';
import type { LightSetup } from './useLightSetup';

/** Disabling one output enables the other, so that at least one is always enabled. */
export function OutputRows({
  output,
  setOutput,
  torchProblem,
}: Pick<LightSetup, 'output' | 'setOutput' | 'torchProblem'>): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices().systemApps;
  const screenContent = { icon: Sun, title: t('light.screen.title'), detail: t('light.screen.detail') };

  if (torchProblem) {
    return (
      <Column>
        <ListRow {...screenContent} />
        <ListRow
          icon={FlashlightOff}
          iconTone="secondary"
          title={t('light.flash.title')}
          detail={t(`light.flash.${torchProblem}`)}
          onPress={torchProblem === 'camera-refused' ? () => openSettings('app') : undefined}
        />
      </Column>
    );
  }
  return (
    <Column>
      <SwitchRow
        {...screenContent}
        isOn={output !== 'torch'}
        onChange={(isOn) => setOutput(isOn ? 'both' : 'torch')}
      />
      <SwitchRow
        icon={Flashlight}
        title={t('light.flash.title')}
        detail={t('light.flash.detail')}
        isOn={output !== 'screen'}
        onChange={(isOn) => setOutput(isOn ? 'both' : 'screen')}
      />
    </Column>
  );
}

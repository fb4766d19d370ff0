import { router, useFocusEffect } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useCallback } from 'react';
import { formatDecimalDegrees } from '../../../core/geo/coordinateFormats';
import { CardRow } from '../../../ui/CardRow';
import { useTranslation } from '../../../ui/useTranslation';
import { useServices } from '../useServices';
import { useFixSummary } from './useFixSummary';
import { useLocationState } from './useLocationState';

/** Shows the last known fix without starting the GPS receiver, and opens the location screen. */
export function LocationCard(): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { status, fix } = useLocationState();
  const fixSummary = useFixSummary(fix, true);

  useFocusEffect(useCallback(() => void location.loadLastKnownFix(), [location]));

  const isBlocked = status === 'refused' || status === 'switched-off';
  const statusText = t(`common.position.statuses.${status}`);
  return (
    <CardRow
      icon={isBlocked ? LocateOff : LocateFixed}
      title={fix ? formatDecimalDegrees(fix).text : t('common.position.title')}
      detail={fix && isBlocked ? `${statusText}\n${fixSummary}` : (fixSummary ?? statusText)}
      onPress={() => router.navigate('/location')}
    />
  );
}

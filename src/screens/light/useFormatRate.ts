import { useTranslation } from '../../ui/useTranslation';
import { useFormatter } from '../shared/useFormatter';

export function useFormatRate(): (rateHz: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (rateHz) => t('light.rateValue', { rate: formatNumber(rateHz) });
}

import type { ReactNode } from 'react';
import { Callout } from '../../../ui/Callout';
import { useTranslation } from '../../../ui/useTranslation';

export function MeshLimitNote(): ReactNode {
  const { t } = useTranslation();
  return <Callout text={t('mesh.platformLimit')} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../ui/Callout';

export function MeshLimitNote(): ReactNode {
  const { t } = useTranslation();
  return <Callout text={t('mesh.platformLimit')} />;
}

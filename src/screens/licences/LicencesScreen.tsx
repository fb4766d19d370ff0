import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTranslation } from '../../ui/useTranslation';
import { AppScreen } from '../shared/frame/AppScreen';
import licences from './licences.json';

type Licence = (typeof licences)[number];

/** `dev/tools/writeLicences.ts` generates the list. */
export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);

  function getTitle({ names: [name = '', ...otherNames] }: Licence): string {
    return otherNames.length === 0
      ? name
      : t('settings.licences.nameAndMore', { name, count: otherNames.length });
  }

  return (
    <AppScreen title={t('settings.licences.title')}>
      <Text variant="detail" tone="secondary">
        {t('settings.licences.body')}
      </Text>
      <Column>
        {licences.map((licence) => (
          <ListRow
            key={licence.names.join()}
            title={getTitle(licence)}
            detail={licence.spdxId}
            onPress={() => setOpenLicence(licence)}
          />
        ))}
      </Column>
      {openLicence && (
        <Sheet
          title={openLicence.spdxId}
          body={openLicence.names.join(', ')}
          onClose={() => setOpenLicence(null)}
          actions={<Button label={t('common.close')} onPress={() => setOpenLicence(null)} />}
        >
          <Text variant="caption">{openLicence.paragraphs.join('\n\n')}</Text>
        </Sheet>
      )}
    </AppScreen>
  );
}

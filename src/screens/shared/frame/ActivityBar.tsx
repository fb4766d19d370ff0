import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { joinDetails } from '../../../i18n/joinDetails';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { Toast } from '../../../ui/Toast';
import { useTranslation } from '../../../ui/useTranslation';
import type { Activity } from './useActivities';

/** One bar for everything that runs behind the current screen. With several activities it opens their list. */
export function ActivityBar({ activities }: { activities: readonly Activity[] }): ReactNode {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const audioActivity = activities.find(({ onStop }) => onStop);
  // The bar's stop button stops the audio, so that activity supplies the title.
  const mainActivity = audioActivity ?? activities[0];
  if (!mainActivity) return null;
  const otherTitles = activities.filter((activity) => activity !== mainActivity).map(({ title }) => title);
  const { icon, title, onStop } = mainActivity;

  function openActivity({ route }: Activity): void {
    setIsListOpen(false);
    router.navigate(route, { dangerouslySingular: true });
  }

  return (
    <>
      <Toast
        icon={icon}
        title={title}
        detail={otherTitles.length > 0 ? joinDetails(...otherTitles) : undefined}
        action={{
          label: t('common.open'),
          onPress: () => (otherTitles.length > 0 ? setIsListOpen(true) : openActivity(mainActivity)),
        }}
        accessory={
          onStop && (
            <IconButton
              isFilled
              icon={Square}
              label={t('common.stopNamed', { name: title })}
              onPress={onStop}
            />
          )
        }
      />
      {isListOpen && (
        <Sheet
          title={t('common.runningNow')}
          onClose={() => setIsListOpen(false)}
          actions={<Button label={t('common.close')} onPress={() => setIsListOpen(false)} />}
        >
          <Column>
            {activities.map((activity) => (
              <ListRow
                key={activity.id}
                icon={activity.icon}
                title={activity.title}
                onPress={() => openActivity(activity)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

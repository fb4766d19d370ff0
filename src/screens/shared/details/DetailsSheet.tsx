import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bed from 'lucide-react-native/icons/bed';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useState } from 'react';
import {
  type Condition,
  CONDITIONS,
  FLOOR_RANGE,
  type IncidentDetails,
  PERSON_COUNT_RANGE,
} from '../../../core/message/details';
import { TEMPLATE_TEXTS } from '../../../core/message/templates';
import { describeFloor, describePersonCount } from '../../../i18n/describeDetails';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useTranslation } from '../../../ui/useTranslation';
import { TEMPLATE_ICONS } from '../message/templateIcons';
import { Chip, ChipGroup } from './Chip';
import { Stepper } from './Stepper';

const DISTRESS_TEMPLATE_IDS = ['sos', 'injured', 'lost'] as const;
const GROUND_FLOOR = 0;

const CONDITION_ICONS: Record<Condition, LucideIcon> = {
  children: Baby,
  trapped: BrickWall,
  cannotWalk: Footprints,
  bleeding: Droplet,
  unconscious: Bed,
};

export interface DetailsFormValue {
  /** Undefined omits the choice of a template. */
  text?: string;
  details: IncidentDetails;
}

interface Props {
  initialValue: DetailsFormValue;
  /** Called however the sheet closes, so no choice is lost, and several taps make one revision. */
  onClose: (value: DetailsFormValue) => void;
}

export function DetailsSheet({ initialValue, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue.text);
  const [details, setDetails] = useState(initialValue.details);
  const closeSheet = (): void => onClose({ text, details });

  function toggleCondition(toggled: Condition): void {
    const conditions = CONDITIONS.filter((name) => details.conditions.includes(name) !== (name === toggled));
    setDetails({ ...details, conditions });
  }

  return (
    <Sheet
      title={t('detailsForm.title')}
      onClose={closeSheet}
      actions={<Button variant="primary" label={t('common.done')} onPress={closeSheet} />}
    >
      {text !== undefined && (
        <Section title={t('send.message')}>
          <ChipGroup role="radiogroup" label={t('send.message')}>
            {DISTRESS_TEMPLATE_IDS.map((id) => (
              <Chip
                key={id}
                role="radio"
                icon={TEMPLATE_ICONS[id]}
                label={t(`common.templates.${id}`)}
                isChecked={text === TEMPLATE_TEXTS[id]}
                onPress={() => setText(TEMPLATE_TEXTS[id])}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <Section title={t('detailsForm.conditions')}>
        <ChipGroup role="group" label={t('detailsForm.conditions')}>
          {CONDITIONS.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              icon={CONDITION_ICONS[name]}
              label={t(`details.conditions.${name}`)}
              isChecked={details.conditions.includes(name)}
              onPress={() => toggleCondition(name)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Column gap="sm">
        <Stepper
          name="people"
          value={details.personCount}
          range={PERSON_COUNT_RANGE}
          initialValue={PERSON_COUNT_RANGE.min}
          describeValue={(count) => describePersonCount(t, count)}
          onChange={(personCount) => setDetails({ ...details, personCount })}
        />
        <Stepper
          name="floor"
          value={details.floor}
          range={FLOOR_RANGE}
          initialValue={GROUND_FLOOR}
          describeValue={(floor) => describeFloor(t, floor)}
          onChange={(floor) => setDetails({ ...details, floor })}
        />
      </Column>
    </Sheet>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getAdjacentSteps } from '../../core/numberRange';
import { Direction } from '../../ui/Direction';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { useTranslation } from '../../ui/useTranslation';
import { useFormatter } from '../shared/useFormatter';
import { PRACTICE_DEFINITIONS, type PracticeKind } from './practiceKinds';

interface Props {
  kind: PracticeKind;
  value: number;
  onChange: (value: number) => void;
}

export function ValueControls({ kind, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const steps = PRACTICE_DEFINITIONS[kind].listSteps();
  const { lower, higher } = getAdjacentSteps(steps, value);

  return (
    <Direction direction="ltr">
      <Row gap="xs">
        <IconButton
          icon={Minus}
          label={t(`sounds.practice.${kind}.decrease`)}
          isDisabled={lower === undefined}
          onPress={() => onChange(lower ?? value)}
        />
        <Column isFlexible>
          <Slider
            key={kind}
            label={t(`sounds.practice.${kind}.label`)}
            steps={steps}
            value={value}
            valueText={`${formatNumber(value)} ${t(`sounds.practice.${kind}.unit`)}`}
            onChange={onChange}
          />
        </Column>
        <IconButton
          icon={Plus}
          label={t(`sounds.practice.${kind}.increase`)}
          isDisabled={higher === undefined}
          onPress={() => onChange(higher ?? value)}
        />
      </Row>
    </Direction>
  );
}

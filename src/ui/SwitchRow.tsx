import type { ReactNode } from 'react';
import { listRowStyles } from './ListRow';
import { RowContent, type RowContentProps } from './RowContent';
import { Switch } from './Switch';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'icon' | 'title' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...contentProps }: Props): ReactNode {
  const { playHaptic } = useTheme();

  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={[contentProps.title, contentProps.detail]}
      onPress={toggleSwitch}
      style={listRowStyles.row}
    >
      <RowContent
        {...contentProps}
        iconTone={isOn ? 'accent' : 'secondary'}
        trailing={<Switch isOn={isOn} />}
      />
    </Touchable>
  );
}

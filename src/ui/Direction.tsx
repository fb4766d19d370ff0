import { createContext, type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

type LayoutDirection = 'ltr' | 'rtl';

const DirectionContext = createContext<LayoutDirection>('ltr');

export function useIsRightToLeft(): boolean {
  return useContext(DirectionContext) === 'rtl';
}

interface Props {
  /** `ltr` within a right-to-left screen keeps a drawing or a number from mirroring. */
  direction: LayoutDirection;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that sets the layout direction of its descendants. */
export function Direction({ direction, style, children }: Props): ReactNode {
  return (
    <View style={[style, { direction }]}>
      <DirectionContext value={direction}>{children}</DirectionContext>
    </View>
  );
}

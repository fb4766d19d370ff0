import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * FlashList's `CellRendererComponent`. A layout event is asynchronous, and FlashList throws "index out of bounds"
 * if the list has shrunk since. This passes the event to the current handler, and drops it after unmounting.
 */
export function ListCell({ ref, style, onLayout, children }: Props): ReactNode {
  const currentOnLayout = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}

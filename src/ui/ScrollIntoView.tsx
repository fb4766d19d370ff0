import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollAreaContext } from './useScrollArea';

interface Props {
  children: ReactNode;
  /** True by default. */
  isActive?: boolean;
}

/** Scrolls its children into view when they appear, and when their height or that of the viewport changes. */
export function ScrollIntoView({ children, isActive = true }: Props): ReactNode {
  const scrollArea = useContext(ScrollAreaContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const isMeasured = height > 0 && scrollArea !== null && scrollArea.viewportHeight > 0;
    if (isActive && isMeasured && viewRef.current) scrollArea.revealView(viewRef.current);
  }, [height, isActive, scrollArea]);

  return (
    <View ref={viewRef} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

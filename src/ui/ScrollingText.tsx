import { type ReactNode, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getScriptClass, hasRightToLeftText } from '../core/script';
import {
  getMarqueeOffsetPoints,
  getMarqueeRaster,
  type MarqueeSpeed,
  MAX_RASTER_WIDTH_PIXELS,
} from '../core/signal/marquee';
import { Direction } from './Direction';
import { colors, fontFamilies } from './tokens';

const COPY_GAP_EMS = 0.6;
const LINE_HEIGHT_EMS = 1.32;
const COMPLEX_SCRIPT_LINE_HEIGHT_EMS = 1.7;
/** Android 9 and later redraw scaled text as outlines. Earlier versions must scale a texture of it. */
const IS_TEXTURE_REQUIRED = Platform.OS === 'android' && Platform.Version < 28;

interface Props {
  text: string;
  speed: MarqueeSpeed;
  width: number;
  height: number;
  elapsedMs: SharedValue<number>;
}

/** One line as tall as `height`, repeated and scrolled against its reading direction on the UI thread. It is decorative. */
export function ScrollingText({ text, speed, width, height, elapsedMs }: Props): ReactNode {
  const [textWidth, setTextWidth] = useState(0);
  const { fontSizePoints, scale } = getMarqueeRaster(text, height, PixelRatio.get());
  const lineHeight =
    fontSizePoints * (getScriptClass(text) === 'complex' ? COMPLEX_SCRIPT_LINE_HEIGHT_EMS : LINE_HEIGHT_EMS);
  const cycleWidthPoints = textWidth > 0 ? textWidth + fontSizePoints * COPY_GAP_EMS : 0;
  const copyCount = textWidth > 0 ? Math.ceil(width / scale / cycleWidthPoints) + 1 : 1;
  const isRightToLeft = hasRightToLeftText(text);
  const animatedStyle = useAnimatedStyle(() => {
    const offsetPoints = getMarqueeOffsetPoints({ speed, fontSizePoints, cycleWidthPoints }, elapsedMs.get());
    return { transform: [{ translateX: isRightToLeft ? offsetPoints - cycleWidthPoints : -offsetPoints }] };
  });

  return (
    <View aria-hidden style={[styles.viewport, { width, height }]}>
      <Direction direction="ltr" style={{ width: width / scale, height: lineHeight, transform: [{ scale }] }}>
        <Animated.View testID="scrolling-text" style={[StyleSheet.absoluteFill, animatedStyle]}>
          {Array.from({ length: copyCount }, (_, index) => (
            <View
              key={index}
              renderToHardwareTextureAndroid={IS_TEXTURE_REQUIRED}
              style={[
                styles.copy,
                {
                  left: index * cycleWidthPoints,
                  width: Math.floor(MAX_RASTER_WIDTH_PIXELS / PixelRatio.get()),
                },
              ]}
            >
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
                style={[styles.text, { fontSize: fontSizePoints, lineHeight }]}
              >
                {text}
              </Text>
            </View>
          ))}
        </Animated.View>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  copy: { position: 'absolute', alignItems: 'flex-start' },
  text: { color: colors.white, fontFamily: fontFamilies.extraBold, includeFontPadding: false },
});

import { StyleSheet, View } from 'react-native';
import type { Fade, Layer } from './fading-layer';

/** A browser runs keyframes itself, so the website goes without Reanimated's 140 KB. */
export function fadingLayer(keyframes: Fade, milliseconds: number): Layer {
  const fade: object = {
    animationKeyframes: [keyframes],
    animationDuration: `${milliseconds}ms`,
    animationIterationCount: 'infinite',
  };
  const styles = StyleSheet.create({ fade });
  return function FadingLayer({ style }) {
    const wantsLessMotion = matchMedia('(prefers-reduced-motion: reduce)').matches;
    return wantsLessMotion ? null : <View style={[style, styles.fade]} />;
  };
}

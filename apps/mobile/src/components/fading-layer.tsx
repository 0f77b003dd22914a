import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';

export type Fade = Record<string, { opacity: number }>;
export type Layer = ComponentType<{ style: StyleProp<ViewStyle> }>;

/** A decoration that fades in and out for ever, and is left out for those who want less motion. */
export function fadingLayer(keyframes: Fade, milliseconds: number): Layer {
  const fade: CSSStyle<ViewStyle> = {
    animationName: keyframes,
    animationDuration: milliseconds,
    animationIterationCount: 'infinite',
  };
  return function FadingLayer({ style }) {
    return useReducedMotion() ? null : <Animated.View style={[style, fade]} />;
  };
}

import { type StackStyleBase, useStyle, type WithThemeValues } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewStyle,
} from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };
const BEHAVIOR_PROP_PATTERN = /^(on[A-Z]|aria-|accessibility|role$|disabled$|hitSlop$|tabIndex$|testID$|children$)/;

type BehaviorPropName = Extract<
  keyof NativePressableProps,
  `on${string}` | `aria-${string}` | `accessibility${string}` | 'role' | 'disabled' | 'hitSlop' | 'tabIndex' | 'testID'
>;

export type PressableProps = WithThemeValues<StackStyleBase> &
  Pick<NativePressableProps, BehaviorPropName> & { children?: ReactNode };

/** A `tabIndex` of -1 excludes a control from keyboard focus. */
export type FocusProps = Pick<PressableProps, 'tabIndex'>;

/** React Native's Pressable with Tamagui style props, the role `button` and the app's one pressed state. */
export function Pressable(props: PressableProps): ReactElement {
  const entries = Object.entries(props);
  const behaviorProps = Object.fromEntries(entries.filter(([name]) => BEHAVIOR_PROP_PATTERN.test(name)));
  const styleProps = Object.fromEntries(entries.filter(([name]) => !BEHAVIOR_PROP_PATTERN.test(name)));
  const style = useStyle(styleProps, { resolveValues: 'value' }) as ViewStyle;

  return (
    <NativePressable role="button" {...behaviorProps} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} />
  );
}

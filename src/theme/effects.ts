import { StyleSheet } from 'react-native';

export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(17, 24, 39, 0.16)' };

/** Reanimated skips a spring when the system's Reduce Motion setting is on. */
export const SPRING = { damping: 26, stiffness: 340, mass: 0.8 };

/** For a container over other content: its children take touches, and it lets the rest through. */
export const { PASS_THROUGH } = StyleSheet.create({ PASS_THROUGH: { pointerEvents: 'box-none' } });

import { Easing, type WithTimingConfig } from 'react-native-reanimated';

// Reanimated skips these by itself when the phone is set to reduce motion.
export const ARRIVE = { duration: 260, easing: Easing.out(Easing.cubic) } satisfies WithTimingConfig;
export const LEAVE = { duration: 160, easing: Easing.in(Easing.quad) } satisfies WithTimingConfig;

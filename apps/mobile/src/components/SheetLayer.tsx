import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ARRIVE, LEAVE } from '@/motion/timing';
import { onBackKey } from '@/platform/back-key';
import { column, radius, size, space, themedStyles } from '@/theme';
import { Behind } from './Behind';
import { closeSheet, confirmDiscard, useOverlays } from './overlays';

// The second half of a double tap would land on whatever has just appeared under the thumb.
const DOUBLE_TAP_MS = 350;
const DRAG_TO_CLOSE = 80;

interface SheetControls {
  /** Closes the sheet, asking first if something was typed. */
  dismiss: () => void;
  setChanged: (changed: boolean) => void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('A Sheet is shown with openSheet.');
  return controls;
}

function SlidingPanel({ closing, children }: { closing: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);
  const [settled, setSettled] = useState(false);
  const [changed, setChanged] = useState(false);

  const controls = useMemo<SheetControls>(
    () => ({
      setChanged,
      dismiss: () =>
        changed ? void confirmDiscard().then((discard) => discard && closeSheet()) : closeSheet(),
    }),
    [changed],
  );
  const isAsking = useOverlays(({ question }) => question !== undefined);
  useEffect(() => (isAsking ? undefined : onBackKey(controls.dismiss)), [controls, isAsking]);

  useEffect(() => {
    shown.set(withTiming(closing ? 0 : 1, closing ? LEAVE : ARRIVE));
    const finish = closing ? () => useOverlays.setState({ sheet: undefined }) : () => setSettled(true);
    const timer = setTimeout(finish, closing ? LEAVE.duration + 100 : DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [closing, shown]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0, ARRIVE));
      if (translationY > DRAG_TO_CLOSE) controls.dismiss();
    });
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * height + dragged.get() }],
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.scrim, fade]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={controls.dismiss} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.dock, { paddingTop: insets.top + space.lg }]}>
        <Animated.View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, space.lg) }, slide]}>
          <View style={styles.handle} />
          <SheetContext value={controls}>{children}</SheetContext>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.grip} />
          </GestureDetector>
        </Animated.View>
      </KeyboardAvoidingView>
      {(closing || !settled) && (
        <Pressable aria-hidden tabIndex={-1} testID="tap-shield" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** Draws the open sheet over its children. */
export function SheetLayer({ children }: { children: ReactNode }): ReactElement {
  const sheet = useOverlays((overlays) => overlays.sheet);
  // A sheet belongs to the account that opened it.
  useEffect(() => () => useOverlays.setState({ sheet: undefined }), []);
  return (
    <>
      <Behind covered={sheet !== undefined && !sheet.closing}>{children}</Behind>
      {sheet && (
        <SlidingPanel key={sheet.serial} closing={sheet.closing}>
          {sheet.content}
        </SlidingPanel>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: size.touch,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.hairline,
  },
  // Over the handle and the title, but clear of the Close button.
  grip: { position: 'absolute', top: 0, left: 0, right: size.touch + space.lg, height: size.tabBar },
}));

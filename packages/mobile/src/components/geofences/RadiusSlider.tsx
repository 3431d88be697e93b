// Sets a geofence's radius by drag, by tap, or by a screen reader's adjust actions.

import {
  MAX_GEOFENCE_RADIUS_M,
  MIN_GEOFENCE_RADIUS_M,
} from '@spokewatch/shared';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatDistance } from '../../helpers/numberFormat';
import {
  convertFractionToRadiusM,
  convertRadiusToFraction,
  decrementRadiusM,
  incrementRadiusM,
} from '../../helpers/radiusScale';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { AppText } from '../base/AppText';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
// The drag starts only on horizontal movement, so that the form can still scroll.
const DRAG_THRESHOLD = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RadiusSliderProps {
  radiusM: number;
  onChange(radiusM: number): void;
  /** Called after the last `onChange` of a gesture or an action. */
  onChangeEnd(radiusM: number): void;
}

export function RadiusSlider({
  radiusM,
  onChange,
  onChangeEnd,
}: RadiusSliderProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const thumbRange = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = convertRadiusToFraction(radiusM) * thumbRange;

  function getRadiusAt(x: number): number {
    return convertFractionToRadiusM((x - THUMB_SIZE / 2) / thumbRange);
  }

  function commitRadius(newRadiusM: number): void {
    onChange(newRadiusM);
    onChangeEnd(newRadiusM);
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    commitRadius(
      nativeEvent.actionName === 'increment'
        ? incrementRadiusM(radiusM)
        : decrementRadiusM(radiusM)
    );
  }

  const dragGesture = Gesture.Pan()
    .withTestId('radiusDrag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onChange(getRadiusAt(x)))
    .onEnd(({ x }) => commitRadius(getRadiusAt(x)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onStart(({ x }) => commitRadius(getRadiusAt(x)));

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="captionStrong">Radius</AppText>
        <AppText variant="heading" color="accent">
          {formatDistance(radiusM)}
        </AppText>
      </View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Radius"
          aria-valuetext={formatDistance(radiusM)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: colors.separator }]}>
            <View
              style={[
                styles.track,
                {
                  width: thumbOffset + THUMB_SIZE / 2,
                  backgroundColor: colors.accent,
                },
              ]}
            />
          </View>
          <View
            style={[
              styles.thumb,
              {
                left: thumbOffset,
                backgroundColor: colors.switchThumb,
                borderColor: colors.accent,
              },
            ]}
          />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {formatDistance(MIN_GEOFENCE_RADIUS_M)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {formatDistance(MAX_GEOFENCE_RADIUS_M)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radius.full },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: radius.full,
  },
});

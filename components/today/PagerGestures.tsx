import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

const PAN_ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 72;
/** A flick counts as the distance that its release velocity covers in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.12;
const OVERSCROLL_FACTOR = 0.12;

interface PagerGesturesProps {
  hasPrevious: boolean;
  hasNext: boolean;
  tapLabel: string;
  onDrag: (translationX: number) => void;
  /** Receives -1 for the previous page, 1 for the next and 0 for a cancelled swipe. */
  onStep: (step: number) => void;
  onTap: () => void;
  onLongPress: () => void;
}

/** A transparent layer for swipe, tap and long press, each also a screen-reader action. */
export function PagerGestures(props: PagerGesturesProps) {
  const { hasPrevious, hasNext, tapLabel, onDrag, onStep, onTap, onLongPress } = props;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(hasPrevious || hasNext)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasTargetPage = translationX > 0 ? hasPrevious : hasNext;
      onDrag(hasTargetPage ? translationX : translationX * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isSwipe = isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE;
      onStep(isSwipe ? -Math.sign(distance) : 0);
    });

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => {
      void impactAsync(ImpactFeedbackStyle.Light);
      onLongPress();
    });

  const tap = Gesture.Tap().runOnJS(true).maxDistance(PAN_ACTIVATION_DISTANCE).onStart(onTap);

  const actions = [
    { name: "activate", label: tapLabel, performAction: onTap },
    { name: "ambient", label: "Start ambient mode", performAction: onLongPress },
  ];
  if (hasNext) actions.push({ name: "next", label: "Next place", performAction: () => onStep(1) });
  if (hasPrevious) {
    actions.push({ name: "previous", label: "Previous place", performAction: () => onStep(-1) });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ name }) => name === nativeEvent.actionName)?.performAction();
  }

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(pan, longPress, tap)}>
        <View testID="scene-gestures" collapsable={false} style={styles.surface}>
          <View
            accessible
            role="button"
            aria-label={`Landscape. ${tapLabel}`}
            accessibilityActions={actions}
            onAccessibilityAction={handleAccessibilityAction}
            style={styles.accessibilityTarget}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: "flex-end" },
  // Covers only the lower half, so that touch exploration still reaches the overlay's text.
  accessibilityTarget: { height: "50%" },
});

import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs } from '@/theme/motion';
import { drawTree } from './drawTree';
import { BASE_Y, VIEW_BOX_SIZE } from './paths';
import { ShapeLayer } from './ShapeLayer';
import { TreeIllustration, type TreeIllustrationProps } from './TreeIllustration';

const CROSS_FADE_MS = 700;
const COMPRESSION_MS = 160;
const COMPRESSED_SCALE = 0.9;

type Appearance = Pick<TreeIllustrationProps, 'stage' | 'isDry'>;

interface AnimatedTreeProps extends TreeIllustrationProps {
  totalLogs: number;
}

interface TreeFrameProps extends TreeIllustrationProps {
  plantScale: SharedValue<number>;
}

function TreeFrame({ stage, isDry, size, plantScale }: TreeFrameProps): ReactElement {
  const { scenery, plant } = useMemo(() => drawTree(stage, isDry), [stage, isDry]);
  const centerToBase = size * (BASE_Y / VIEW_BOX_SIZE - 0.5);
  // A view scales about its center, so the translation keeps the plant's base on the ground.
  const plantStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: centerToBase * (1 - plantScale.get()) }, { scale: plantScale.get() }],
  }));
  return (
    <>
      <ShapeLayer shapes={scenery} size={size} />
      <Animated.View style={[StyleSheet.absoluteFill, plantStyle]}>
        <ShapeLayer shapes={plant} size={size} />
      </Animated.View>
    </>
  );
}

function OutgoingFrame({
  onFadeEnd,
  ...frameProps
}: TreeFrameProps & { onFadeEnd: () => void }): ReactElement {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withTiming(0, { duration: CROSS_FADE_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onFadeEnd);
      }),
    );
  }, [opacity, onFadeEnd]);
  return (
    // Without offscreen compositing, Android fades each layer separately.
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, fadeStyle]}>
      <TreeFrame {...frameProps} />
    </Animated.View>
  );
}

function useGrowthScale(totalLogs: number): SharedValue<number> {
  const scale = useSharedValue(1);
  const previousTotalLogs = useRef(totalLogs);
  useEffect(() => {
    if (totalLogs > previousTotalLogs.current) {
      scale.set(
        withSequence(
          withTiming(COMPRESSED_SCALE, { duration: COMPRESSION_MS }),
          withSpring(1, springs.growth),
        ),
      );
    }
    previousTotalLogs.current = totalLogs;
  }, [scale, totalLogs]);
  return scale;
}

/** Matches `TreeIllustration` on mount, and animates only when a prop changes afterwards. */
export function AnimatedTree({ stage, isDry, totalLogs, size }: AnimatedTreeProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const plantScale = useGrowthScale(totalLogs);
  const [current, setCurrent] = useState<Appearance>({ stage, isDry });
  const [outgoing, setOutgoing] = useState<Appearance | null>(null);
  const clearOutgoing = useCallback(() => setOutgoing(null), []);

  // Set during render, so that the new appearance is never painted before the old one covers it.
  if (current.stage !== stage || current.isDry !== isDry) {
    setOutgoing(current);
    setCurrent({ stage, isDry });
  }

  if (isMotionReduced) return <TreeIllustration stage={stage} isDry={isDry} size={size} />;
  return (
    <View style={{ width: size, height: size }} aria-hidden>
      <TreeFrame {...current} size={size} plantScale={plantScale} />
      {outgoing && (
        <OutgoingFrame
          key={`${outgoing.stage}-${outgoing.isDry}`}
          {...outgoing}
          size={size}
          plantScale={plantScale}
          onFadeEnd={clearOutgoing}
        />
      )}
    </View>
  );
}

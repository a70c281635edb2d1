import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { brandColors } from '../../config/colors';
import { sizes } from '../../config/layout';
import type { AchievementKey } from '../../generated/api';
import { useTheme } from '../../hooks/useTheme';
import { signalSuccess } from '../ui/haptics';
import { Medal } from './Medal';

const PARTICLE_COUNT = 12;
const PARTICLE_SIZE = 6;

const POP = {
  animationName: {
    from: { transform: [{ scale: 0.3 }] },
    '60%': { transform: [{ scale: 1.15 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 450,
} as const;

const BURSTS = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const rotate = `${(index * 360) / PARTICLE_COUNT}deg`;
  return {
    animationName: {
      from: { opacity: 1, transform: [{ rotate }, { translateY: -14 }] },
      '70%': { opacity: 1 },
      to: { opacity: 0, transform: [{ rotate }, { translateY: index % 2 ? -38 : -50 }] },
    },
    animationDuration: 1100,
    animationTimingFunction: 'ease-out',
  } as const;
});

/** The medal pops in with a burst of confetti. With Reduce Motion, it only appears. */
export function Celebration({ achievementKey }: { achievementKey: AchievementKey }) {
  const { colors } = useTheme();
  const reducesMotion = useReducedMotion();
  const particleColors = [brandColors.accent, colors.primary, colors.tones.art.foreground];
  useEffect(() => signalSuccess(), []);

  return (
    <View aria-hidden>
      {!reducesMotion &&
        BURSTS.map((burst, index) => (
          <Animated.View
            key={index}
            style={[
              styles.particle,
              { backgroundColor: particleColors[index % particleColors.length] },
              burst,
            ]}
          />
        ))}
      <Animated.View style={!reducesMotion && POP}>
        <Medal isEarned achievementKey={achievementKey} size={sizes.tile} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    top: (sizes.tile - PARTICLE_SIZE) / 2,
    left: (sizes.tile - PARTICLE_SIZE) / 2,
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    borderRadius: 2,
    opacity: 0,
  },
});

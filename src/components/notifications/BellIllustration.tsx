import { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function BellIllustration() {
  return (
    <Illustration>
      <Circle cx={100} cy={107} r={13} fill={brandColors.accent} />
      <Path d="M100 30c-18 0-29 14-29 32 0 22-6 28-12 35-2 3 0 7 4 7h74c4 0 6-4 4-7-6-7-12-13-12-35 0-18-11-32-29-32zM100 30v-7" />
      <Path d="M142 38c6 6 9 13 10 21M58 38c-6 6-9 13-10 21" fill="none" strokeOpacity={0.35} />
    </Illustration>
  );
}

import { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function ShieldIllustration() {
  return (
    <Illustration>
      <Path d="M100 24l42 15v30c0 26-17 43-42 53-25-10-42-27-42-53V39z" />
      <Circle cx={100} cy={70} r={22} fill={brandColors.accent} />
      <Path d="M90 70l7 8 14-15" fill="none" stroke={brandColors.onAccent} />
    </Illustration>
  );
}

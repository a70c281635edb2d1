import { Circle, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function PlanIllustration() {
  return (
    <Illustration>
      <Rect x={50} y={32} width={100} height={86} rx={14} />
      <Path d="M50 56h100M76 23v17M124 23v17" />
      <Path d="M68 75h10M95 75h10M122 75h10M68 96h10M95 96h10" strokeOpacity={0.35} />
      <Circle cx={144} cy={108} r={20} fill={brandColors.accent} />
      <Path d="M135 108l7 7 12-13" stroke={brandColors.onAccent} fill="none" />
    </Illustration>
  );
}

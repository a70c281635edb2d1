import { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function ChildrenIllustration() {
  return (
    <Illustration>
      <Path d="M48 118c0-24 12-38 32-38s32 14 32 38z" />
      <Circle cx={80} cy={52} r={21} />
      <Path d="M73 50v.1M87 50v.1M73 59q7 6 14 0" />
      <Path d="M104 118c0-17 9-26 24-26s24 9 24 26z" fill={brandColors.accent} />
      <Circle cx={128} cy={70} r={16} />
      <Path d="M123 68v.1M133 68v.1M123 75q5 4 10 0" />
    </Illustration>
  );
}

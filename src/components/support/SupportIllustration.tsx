import { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function SupportIllustration() {
  return (
    <Illustration>
      <Circle cx={100} cy={74} r={46} />
      <Path
        d="M82 32a46 46 0 0 1 36 0l-9 22a22 22 0 0 0-18 0zM82 116a46 46 0 0 0 36 0l-9-22a22 22 0 0 1-18 0zM58 56a46 46 0 0 0 0 36l22-9a22 22 0 0 1 0-18zM142 56a46 46 0 0 1 0 36l-22-9a22 22 0 0 0 0-18z"
        fill={brandColors.accent}
      />
      <Circle cx={100} cy={74} r={22} />
    </Illustration>
  );
}

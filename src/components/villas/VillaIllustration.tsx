import { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function VillaIllustration() {
  return (
    <Illustration>
      <Path d="M150 116V88" />
      <Circle cx={150} cy={72} r={20} />
      <Path d="M52 70v46h72V70L88 40z" />
      <Path d="M42 76l46-40 46 40M34 116h134" fill="none" />
      <Path d="M77 116V94a11 11 0 0 1 22 0v22z" fill={brandColors.accent} />
    </Illustration>
  );
}

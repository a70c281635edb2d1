import { Circle, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function FeedIllustration() {
  return (
    <Illustration>
      <Rect x={46} y={28} width={104} height={88} rx={14} />
      <Circle cx={67} cy={50} r={9} />
      <Path d="M85 46h40M85 56h22M60 78h72M60 92h48" strokeOpacity={0.35} />
      <Path
        d="M148 124c-26-16-24-36-11-37 5 0 9 3 11 7 2-4 6-7 11-7 13 1 15 21-11 37z"
        fill={brandColors.accent}
      />
    </Illustration>
  );
}

export function ConversationIllustration() {
  return (
    <Illustration>
      <Path d="M54 32h60a14 14 0 0 1 14 14v24a14 14 0 0 1-14 14H72l-18 15V84a14 14 0 0 1-14-14V46a14 14 0 0 1 14-14z" />
      <Path d="M58 51h52M58 65h30" strokeOpacity={0.35} />
      <Path
        d="M114 70h36a12 12 0 0 1 12 12v16a12 12 0 0 1-12 12v13l-15-13h-21a12 12 0 0 1-12-12V82a12 12 0 0 1 12-12z"
        fill={brandColors.accent}
      />
      <Path d="M120 90h.1M132 90h.1M144 90h.1" stroke={brandColors.onAccent} strokeWidth={6} />
    </Illustration>
  );
}

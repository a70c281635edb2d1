import { Path } from 'react-native-svg';
import { brandColors } from '../../config/colors';
import { Illustration } from '../ui/Illustration';

export function RecordsIllustration() {
  return (
    <Illustration>
      <Path d="M38 41c22-7 44-4 62 8 18-12 40-15 62-8v69c-22-6-44-3-62 8-18-11-40-14-62-8zM100 49v69" />
      <Path
        d="M50 60c13-2 25 0 37 5M50 76c13-2 25 0 37 5M50 92c9-1 17-1 25 1"
        strokeOpacity={0.35}
        fill="none"
      />
      <Path d="M162 22l10 7-41 61-11 7 1-13z" fill={brandColors.accent} />
    </Illustration>
  );
}

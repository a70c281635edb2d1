import { View } from 'react-native';
import { brandColors, type ToneName } from '../../config/colors';
import { radii } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  icon: IconName;
  tone: ToneName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that its target is wide. */
export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: brandColors.text },
}));

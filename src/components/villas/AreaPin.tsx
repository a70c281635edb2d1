import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { brandColors, lightColors } from '../../config/colors';

/** Marks the centre of a meeting area on a map. */
export function AreaPin({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      <Ionicons
        aria-hidden
        name="home"
        size={14}
        color={isSelected ? brandColors.onAccent : brandColors.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: brandColors.text,
    backgroundColor: lightColors.primary,
  },
  selected: { backgroundColor: brandColors.accent },
});

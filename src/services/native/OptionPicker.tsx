import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { fontFamilies } from '../../config/typography';
import { useTheme } from '../../hooks/useTheme';
import type { OptionPickerProps } from '../pickers';

export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>) {
  if (Platform.OS === 'android') return <AndroidDialog {...props} />;
  return props.isOpen ? <IosSheet {...props} /> : null;
}

/** Stays mounted while closed, because the selection event can follow the blur event. */
function AndroidDialog<Value extends string>(props: OptionPickerProps<Value>) {
  const { isOpen, title, options, value, onSelect, onClose } = props;
  const pickerRef = useRef<Picker<Value | ''>>(null);

  useEffect(() => {
    if (isOpen) pickerRef.current?.focus();
  }, [isOpen]);

  return (
    <View aria-hidden style={styles.hidden}>
      <Picker<Value | ''>
        ref={pickerRef}
        prompt={title}
        selectedValue={value ?? ''}
        onValueChange={(nextValue) => nextValue !== '' && onSelect(nextValue)}
        onBlur={onClose}
      >
        {/* Without this item the first option counts as selected, and choosing it emits nothing. */}
        {value === null && <Picker.Item label={title} value="" enabled={false} />}
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

function IosSheet<Value extends string>(props: OptionPickerProps<Value>) {
  const { title, options, value, onSelect, onClose } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value ?? options[0]?.value);

  function confirmValue() {
    if (selectedValue !== undefined) onSelect(selectedValue);
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Picker
        selectedValue={selectedValue}
        onValueChange={setSelectedValue}
        itemStyle={{ color: colors.text, fontFamily: fontFamilies.regular }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type StyleProp,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';
import { fontFamilies } from '../../config/typography';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useFieldBoxStyles } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<NativeTextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The bordered input that `TextField`, `SearchField` and `Composer` share. `label` is not drawn. */
export function TextInput(props: TextInputProps) {
  const { label, icon, trailing, isInvalid, boxStyle, style, onFocus, onBlur, ...nativeProps } =
    props;
  const { colors, isDark } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        boxStyles.box,
        boxStyle,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="secondaryText" />}
      <NativeTextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...nativeProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // `maxHeight` keeps a long text's counter and error on screen.
  multiline: { minHeight: 116, maxHeight: 240, lineHeight: 22, textAlignVertical: 'top' },
  trailing: { marginRight: -12 },
}));

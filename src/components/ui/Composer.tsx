import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes } from '../../config/layout';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Footer, Screen } from './Screen';
import { Row } from './Stack';
import { LengthCounter } from './TextField';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

interface ComposerProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSend: () => void;
  lengthLimit: number;
  isSending?: boolean;
  /** Disables sending; the text stays editable. */
  isDisabled?: boolean;
}

/** The message field and send button at the bottom of a chat or a thread. */
export function Composer(props: ComposerProps) {
  const { label, value, onChange, onSend, lengthLimit, isSending, isDisabled } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const length = value.trim().length;
  return (
    <Footer>
      <Row align="flex-end">
        <TextInput
          multiline
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          boxStyle={styles.box}
          style={styles.input}
        />
        <Touchable
          aria-label={t('common.send')}
          disabled={isDisabled || isSending || length === 0 || length > lengthLimit}
          onPress={onSend}
          style={styles.sendButton}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-up" size={22} color="onPrimary" />
          )}
        </Touchable>
      </Row>
      <FieldError code={length > lengthLimit ? 'too_long' : undefined} />
      <LengthCounter length={length} limit={lengthLimit} />
    </Footer>
  );
}

/** A screen whose content shrinks with the keyboard, so that a `Composer` stays above it. */
export function ComposerScreen(props: {
  header: ReactNode;
  composer: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen header={props.header}>
        <View style={styles.fill}>{props.children}</View>
        {props.composer}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  box: { flex: 1, borderRadius: radii.sheet, backgroundColor: colors.background },
  input: { minHeight: sizes.field - 2, maxHeight: 132 },
  sendButton: {
    width: sizes.field,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));

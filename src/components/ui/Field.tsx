import type { ReactNode } from 'react';
import { radii, sizes } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { translateErrorCode } from '../../i18n';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  hint?: string;
  errorCode?: string;
}

/** The label above a control, and the hint or error under it. */
export function Field(props: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  const { label, labelAccessory, hint, errorCode, counter, children } = props;
  return (
    <Column gap={6}>
      <Row justify="space-between" wraps>
        <Text variant="metadata" weight="medium" color="secondaryText">
          {label}
        </Text>
        {labelAccessory}
      </Row>
      {children}
      {Boolean(errorCode || hint || counter) && (
        <Row align="flex-start">
          <Column fills>
            <FieldError code={errorCode} />
            {!errorCode && hint && (
              <Text variant="metadata" color="secondaryText">
                {hint}
              </Text>
            )}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  );
}

export function FieldError({ code }: { code: string | undefined }) {
  const message = code ? translateErrorCode(code, 'invalid') : null;
  useVoiceOverAnnouncement(message);
  if (message === null) return null;
  // Without `accessible`, React Native flattens the row, and its live region with it.
  return (
    <Row accessible role="alert" aria-live="polite" gap={5} align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="metadata" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export const useFieldBoxStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

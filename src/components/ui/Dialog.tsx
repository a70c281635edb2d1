import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { radii, spacing } from '../../config/layout';
import { useRequiredContext } from '../../hooks/useRuntime';
import { createStyles } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Overlay, waitForOverlayDismissal } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

interface DialogContent {
  title: string;
  message: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Choice<Value> {
  value: Value;
  label: string;
  variant: ButtonProps['variant'];
}

interface DialogApi {
  confirm(content: DialogContent & { confirmLabel: string }): Promise<boolean>;
  /** Resolves to the chosen value, or to null on cancel. */
  choose<Value>(content: DialogContent, choices: Choice<Value>[]): Promise<Value | null>;
}

interface OpenDialog extends DialogContent {
  buttons: ButtonProps[];
  onCancel: () => void;
}

const DialogContext = createContext<DialogApi | null>(null);

export function useDialog(): DialogApi {
  return useRequiredContext(DialogContext, 'DialogContext');
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);

  const api = useMemo<DialogApi>(() => {
    async function choose<Value>(content: DialogContent, choices: Choice<Value>[]) {
      Keyboard.dismiss();
      const result = await new Promise<Value | null>((resolve) => {
        const buttons = choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => resolve(value),
        }));
        setOpenDialog({ ...content, buttons, onCancel: () => resolve(null) });
      });
      setOpenDialog(null);
      await waitForOverlayDismissal();
      return result;
    }
    return {
      choose,
      async confirm({ confirmLabel, ...content }) {
        const variant = content.isDestructive ? 'danger' : 'primary';
        return (await choose(content, [{ value: true, label: confirmLabel, variant }])) ?? false;
      },
    };
  }, []);

  return (
    <DialogContext value={api}>
      {children}
      {openDialog && <DialogView {...openDialog} />}
    </DialogContext>
  );
}

function DialogView({ title, message, cancelLabel, isDestructive, buttons, onCancel }: OpenDialog) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} alignment="center" onClose={onCancel}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Column align="center" gap={spacing.smallGap}>
          <IconTile
            icon={isDestructive ? 'alert-circle' : 'help-circle'}
            tone={isDestructive ? 'danger' : 'primary'}
            size={52}
          />
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        </Column>
        <Column gap={spacing.smallGap}>
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          <Button variant="plain" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '84%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 20, padding: 20, paddingBottom: spacing.gap },
}));

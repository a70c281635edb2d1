import { radii, spacing } from '../../config/layout';
import { createStyles } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>) {
  const styles = useStyles();
  return <Button icon="add" {...props} style={styles.button} />;
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: radii.round,
    boxShadow: colors.raisedShadow,
  },
}));

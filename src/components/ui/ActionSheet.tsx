import type { IconName } from './Icon';
import { ListRow, RowGroup } from './ListRow';
import { waitForOverlayDismissal } from './Overlay';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A menu. An action runs after the sheet has closed, so it can open another overlay. */
export function ActionSheet({ actions, ...sheetProps }: SheetProps & { actions: SheetAction[] }) {
  async function runAction(action: SheetAction) {
    sheetProps.onClose();
    await waitForOverlayDismissal();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            disabled={action.isDisabled}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

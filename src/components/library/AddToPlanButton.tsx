import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildUnitChanges, type UnitSource } from '../../domain/library/planning';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveChildren } from '../../store/entitySelectors';
import { selectUnits } from '../../store/planSelectors';
import { ChildAvatar } from '../children/ChildAvatar';
import { Button, type ButtonProps } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { waitForOverlayDismissal } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';

interface AddToPlanButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  source: UnitSource;
}

export function AddToPlanButton({ source, ...buttonProps }: AddToPlanButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, sync } = useRuntime();
  const children = useAppSelector(selectActiveChildren);
  const [isChoosingChild, setIsChoosingChild] = useState(false);

  async function closeSheet() {
    setIsChoosingChild(false);
    await waitForOverlayDismissal();
  }

  const [addUnit, isAdding] = useAction(async (childId: string) => {
    if (isChoosingChild) await closeSheet();
    const { unitId, changes } = buildUnitChanges(selectUnits(store.getState()), childId, source);
    if (changes.length > 0) await sync.saveChanges(changes);
    navigation.navigate('ScheduleUnit', { unitId });
  });

  function startAdding() {
    const onlyChild = children.length === 1 ? children[0] : undefined;
    if (onlyChild) void addUnit(onlyChild.id);
    else setIsChoosingChild(true);
  }

  async function addChild() {
    await closeSheet();
    navigation.navigate('ChildEditor', {});
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon="calendar-outline"
        label={t('library.addToPlan')}
        isLoading={isAdding}
        onPress={startAdding}
      />
      <Sheet
        isOpen={isChoosingChild}
        title={t('library.chooseChild')}
        onClose={() => setIsChoosingChild(false)}
      >
        <RowGroup>
          {children.map((child) => (
            <ListRow
              key={child.id}
              title={child.name}
              subtitle={t(`stages.${child.stage}`)}
              leading={<ChildAvatar child={child} size={36} />}
              onPress={() => addUnit(child.id)}
            />
          ))}
          {children.length === 0 && (
            <ListRow icon="add" title={t('children.add')} onPress={addChild} />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}

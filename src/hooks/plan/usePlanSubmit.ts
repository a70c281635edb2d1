import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSubmit } from '../useSubmit';

/**
 * Submits a plan form once, even if Save is tapped again while the screen closes. `save` may
 * resolve to the navigation that follows it; the default is to go back.
 */
export function usePlanSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<(() => void) | void>,
  hasUnsavedText = false,
) {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(hasUnsavedText);
  const isSavedRef = useRef(false);

  return useSubmit(form, async (values) => {
    if (isSavedRef.current) return;
    const leaveScreen = (await save(values)) ?? navigation.goBack;
    isSavedRef.current = true;
    allowLeaving();
    leaveScreen();
  });
}

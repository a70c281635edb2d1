import { useRef, useState } from 'react';
import {
  useGetNotificationSettingsQuery,
  useSetNotificationSettingsMutation,
  type NotificationType,
} from '../../generated/api';
import { useAction } from '../useAction';

/** A switch moves at once, and returns to its saved position if the request fails. */
export function useNotificationSettings() {
  const query = useGetNotificationSettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [saveSettings] = useSetNotificationSettingsMutation();
  const [chosenTypes, setChosenTypes] = useState<NotificationType[] | null>(null);
  const unsavedTypesRef = useRef<NotificationType[] | null>(null);
  const disabledTypes = chosenTypes ?? query.data?.disabledTypes ?? [];

  // One request at a time, so that quick taps reach the server in order.
  const [saveChosenTypes] = useAction(async () => {
    let savedTypes = chosenTypes;
    try {
      while (unsavedTypesRef.current) {
        const types = unsavedTypesRef.current;
        unsavedTypesRef.current = null;
        await saveSettings({ notificationSettings: { disabledTypes: types } }).unwrap();
        savedTypes = types;
      }
    } finally {
      setChosenTypes(savedTypes);
    }
  });

  function switchType(type: NotificationType, isOn: boolean): void {
    const otherTypes = disabledTypes.filter((entry) => entry !== type);
    unsavedTypesRef.current = isOn ? otherTypes : [...otherTypes, type];
    setChosenTypes(unsavedTypesRef.current);
    void saveChosenTypes();
  }

  return { query, disabledTypes, switchType };
}

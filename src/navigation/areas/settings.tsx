import type { TicketTopic } from '../../generated/api';
import { DataDeletionScreen } from '../../screens/settings/DataDeletionScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { PasswordChangeScreen } from '../../screens/settings/PasswordChangeScreen';
import { ProfileEditorScreen } from '../../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { NewTicketScreen } from '../../screens/support/NewTicketScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import { TicketScreen } from '../../screens/support/TicketScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export type SettingsParamList = {
  Support: undefined;
  Ticket: { ticketId: string };
  Settings: undefined;
  NotificationSettings: undefined;
  DataDeletion: undefined;
  /** A follow-up starts with the closed ticket's topic and its unsent reply. */
  NewTicket: { closedTicketId: string; topic: TicketTopic } | undefined;
  ProfileEditor: undefined;
  PasswordChange: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    </Stack.Group>
  </>
);

import type { StaffMember } from '../../generated/api';
import { ApplicationRejectionScreen } from '../../screens/staff/ApplicationRejectionScreen';
import { MemberLibraryScreen } from '../../screens/staff/MemberLibraryScreen';
import { MemberPlanScreen } from '../../screens/staff/MemberPlanScreen';
import { MemberTicketScreen } from '../../screens/staff/MemberTicketScreen';
import { StaffConsoleScreen } from '../../screens/staff/StaffConsoleScreen';
import { StaffMemberScreen } from '../../screens/staff/StaffMemberScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export type StaffParamList = {
  StaffConsole: undefined;
  MemberTicket: { ticketId: string };
  StaffMember: { memberId: string };
  ApplicationRejection: { applicationId: string; proposedName: string };
  MemberPlan: { member: StaffMember };
  MemberLibrary: { memberId: string };
};

export const staffScreens = (
  <>
    <Stack.Screen name="StaffConsole" component={StaffConsoleScreen} />
    <Stack.Screen name="MemberTicket" component={MemberTicketScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="ApplicationRejection" component={ApplicationRejectionScreen} />
      <Stack.Screen name="MemberPlan" component={MemberPlanScreen} />
      <Stack.Screen name="MemberLibrary" component={MemberLibraryScreen} />
    </Stack.Group>
  </>
);

import type { Meeting, VillaDetail } from '../../generated/api';
import { CoordinatorApplicationScreen } from '../../screens/villas/CoordinatorApplicationScreen';
import { CoordinatorPanelScreen } from '../../screens/villas/CoordinatorPanelScreen';
import { JoinRequestScreen } from '../../screens/villas/JoinRequestScreen';
import { MeetingEditorScreen } from '../../screens/villas/MeetingEditorScreen';
import { VillaDetailScreen } from '../../screens/villas/VillaDetailScreen';
import { VillaEditorScreen } from '../../screens/villas/VillaEditorScreen';
import { VillasScreen } from '../../screens/villas/VillasScreen';
import { EDITOR_OPTIONS, Stack } from '../Stack';

export type VillasParamList = {
  Villas: undefined;
  VillaDetail: { villaId: string };
  JoinRequest: { villaId: string; villaName: string };
  CoordinatorApplication: undefined;
  CoordinatorPanel: { villaId: string };
  VillaEditor: { villa: VillaDetail };
  /** A new meeting starts with `lastAddress`. */
  MeetingEditor: { villaId: string; meeting?: Meeting; lastAddress?: string };
};

export const villaScreens = (
  <>
    <Stack.Screen name="Villas" component={VillasScreen} />
    <Stack.Screen name="VillaDetail" component={VillaDetailScreen} />
    <Stack.Screen name="CoordinatorPanel" component={CoordinatorPanelScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="JoinRequest" component={JoinRequestScreen} />
      <Stack.Screen name="CoordinatorApplication" component={CoordinatorApplicationScreen} />
      <Stack.Screen name="VillaEditor" component={VillaEditorScreen} />
      <Stack.Screen name="MeetingEditor" component={MeetingEditorScreen} />
    </Stack.Group>
  </>
);

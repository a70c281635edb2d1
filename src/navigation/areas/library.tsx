import type { Stage, Subject } from '../../generated/api';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { LibraryLessonScreen } from '../../screens/library/LibraryLessonScreen';
import { LibraryModuleScreen } from '../../screens/library/LibraryModuleScreen';
import { LibrarySubjectScreen } from '../../screens/library/LibrarySubjectScreen';
import { Stack } from '../Stack';

export type LibraryParamList = {
  LibrarySubject: { stage: Stage; subject: Subject };
  LibraryModule: { moduleKey: string };
  LibraryLesson: { libraryItemId: string };
  /** With `fillsEditor`, a chosen draft returns to the record editor under the chat. */
  Assistant: { fillsEditor: boolean } | undefined;
};

export const libraryScreens = (
  <>
    <Stack.Screen name="LibrarySubject" component={LibrarySubjectScreen} />
    <Stack.Screen name="LibraryModule" component={LibraryModuleScreen} />
    <Stack.Screen name="LibraryLesson" component={LibraryLessonScreen} />
    <Stack.Screen name="Assistant" component={AssistantScreen} />
  </>
);

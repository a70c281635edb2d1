import { useNavigation } from '@react-navigation/native';
import type { AssistantMode } from '../../generated/api';
import type { LibraryParamList } from '../../navigation/areas/library';
import { setAssistantMode } from '../../store/assistantSlice';
import { useAppDispatch } from '../useStore';

/** Without `mode`, the chat opens in the mode that was used last. */
export function useOpenAssistant() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return function openAssistant(mode?: AssistantMode, params?: LibraryParamList['Assistant']) {
    if (mode) dispatch(setAssistantMode(mode));
    navigation.navigate('Assistant', params);
  };
}

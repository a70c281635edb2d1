import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Editors slide up. They are not native modals, which would cover toasts and dialogs on iOS. */
export const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;

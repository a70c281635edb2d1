import { useNavigation } from '@react-navigation/native';

/**
 * Returns the function that closes the calling screen. It does nothing once the screen has been
 * left, as after a slow request or on a second tap, when `goBack` would close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useNavigation } from '@react-navigation/native';

/**
 * Returns the function that closes the calling screen after a request. It does nothing if the user
 * left meanwhile, when `goBack` would close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

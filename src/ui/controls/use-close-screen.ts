import { useNavigation } from 'expo-router';

/** Returns a function that pops the current route, at most once. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    // The screen has lost focus by the second half of a double tap.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

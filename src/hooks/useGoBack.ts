import { useNavigation } from '@react-navigation/native';

/** Leaves this screen, unless a double tap or a late answer finds it left already. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

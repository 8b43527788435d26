import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Ignores the back button and gesture while `isPrevented`. `useReplaceFlow` still leaves. */
export function usePreventBack(isPrevented: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });
}

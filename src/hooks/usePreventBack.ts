import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

/** Blocks the back button and gesture while `isPrevented`. `useReplaceFlow` still leaves. */
export function usePreventBack(
  isPrevented: boolean,
  onBlocked?: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      onBlocked?.(action);
    }
  });
}

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

type RootParamList = ReactNavigation.RootParamList;

export type RootRoute = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

/** Returns a function that replaces every screen above the tabs, so that back cannot reach them. */
export function useReplaceFlow(): (...routes: RootRoute[]) => void {
  const navigation = useNavigation();
  return useCallback(
    (...routes) =>
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: routes.length,
          routes: [...state.routes.slice(0, 1), ...routes],
        }),
      ),
    [navigation],
  );
}

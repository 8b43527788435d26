import { createNavigationContainerRef, type StaticParamList } from '@react-navigation/native';
import type { RootStack } from './RootStack';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<StaticParamList<typeof RootStack>>();

import { createContext, type Ref } from 'react';
import type { View } from 'react-native';

/** The selected option of a sheet takes this ref, so that the sheet can scroll to it. */
export const SelectedOptionContext = createContext<Ref<View>>(null);

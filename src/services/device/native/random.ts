// Hermes has no `crypto`. This import defines `crypto.getRandomValues`, which uuid calls.
import 'react-native-get-random-values';
import { v4 } from 'uuid';
import type { RandomService } from '../types';

export const random: RandomService = { createUuid: () => v4() };

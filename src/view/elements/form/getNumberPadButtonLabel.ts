import type { TFunction } from 'i18next';
import type { TextInputProps } from 'react-native';

/** iOS number pads have no return key. React Native adds a button, in English unless it is labeled. */
export function getNumberPadButtonLabel(
  { returnKeyType }: Pick<TextInputProps, 'returnKeyType'>,
  t: TFunction,
): string {
  return returnKeyType === 'next' ? t('common.nextField') : t('common.continue');
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';

export interface Lookup<Input, Result> {
  run(input: Input): void;
  /** Discards the result, the error and any pending call. */
  reset(): void;
  isPending: boolean;
  input: Input | undefined;
  result: Result | undefined;
  errorMessage: string | undefined;
}

/**
 * Tracks the request that finds a recipient. `onResult` runs only for the latest call and on a
 * focused screen, so that a slow response cannot open a payment that the user has abandoned.
 */
export function useLookup<Input, Result>(
  sendRequest: (input: Input) => Promise<Result>,
  onResult: (result: Result, input: Input) => void,
): Lookup<Input, Result> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useMutation({ mutationFn: sendRequest });

  function run(input: Input): void {
    mutation.mutate(input, {
      onSuccess(result) {
        if (navigation.isFocused()) {
          onResult(result, input);
        }
      },
    });
  }

  function describeError(error: Error): string {
    // Only its length can fail the validation of a lookup's text. Other faults have their own codes.
    const isTooLong = hasErrorCode(error, 'validation_failed', 'payload_too_large');
    return isTooLong ? t('common.pastedTextTooLong') : getErrorMessage(error, t);
  }

  return {
    run,
    reset: mutation.reset,
    isPending: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
  };
}

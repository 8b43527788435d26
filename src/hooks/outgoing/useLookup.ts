import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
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

  return {
    run,
    reset: mutation.reset,
    isPending: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    errorMessage: mutation.error ? getErrorMessage(mutation.error, t) : undefined,
  };
}

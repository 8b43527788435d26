import { act, renderHook } from '@testing-library/react-native';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';

it('runs once for a double tap', async () => {
  const receivedValues = [];
  const { result } = renderHook(() =>
    useAsyncAction(async value => {
      receivedValues.push(value);
    }),
  );

  await act(() => Promise.all([result.current.run('first'), result.current.run('second')]));

  expect(receivedValues).toEqual(['first']);
});

it('reports a failure in error', async () => {
  const { result } = renderHook(() => useAsyncAction(() => Promise.reject(new Error('refused'))));

  await act(() => result.current.run());

  expect(result.current).toMatchObject({ isPending: false, error: { message: 'refused' } });
});

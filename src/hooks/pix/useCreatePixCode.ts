import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createPixCode } from '../../services/api/pix';
import type { PixCodeRequest, PixReceiveCode } from '../../services/api/schema.generated';

export function useCreatePixCode(): UseMutationResult<PixReceiveCode, Error, PixCodeRequest> {
  return useMutation({ mutationFn: createPixCode });
}

import { listMovements } from '../../services/api/movements';
import type { MovementPage } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useStatement(): PagedQuery<MovementPage> {
  return usePagedQuery(['movements', 'list'], cursor => listMovements({ cursor }));
}

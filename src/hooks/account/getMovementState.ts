import type { Movement, MovementStatus } from '../../services/api/schema.generated';

/** A movement's status as the user sees it: the API reports a scheduled one as `pending`. */
export type MovementState = MovementStatus | 'scheduled';

export function getMovementState({ status, scheduledFor }: Movement): MovementState {
  return status === 'pending' && scheduledFor !== null ? 'scheduled' : status;
}

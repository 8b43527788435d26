import { createId } from '../../database/ids';
import type { Dependencies } from '../../dependencies';
import type { CardData } from '../../processor/cards';
import { insertAuthorization } from '../authorizations/queries';
import { submitAuthorization } from '../authorizations/service';
import type { Collection } from './collection';

/** Collects a sale from a card that came with the request. */
export function createCardCollection(dependencies: Dependencies, card: CardData): Collection {
  const authorizationId = createId();
  return {
    saveRecords: (transaction, { id: saleId, createdAt }) =>
      insertAuthorization(transaction, { id: authorizationId, saleId, createdAt }),
    submitToProcessor: sale => submitAuthorization(dependencies, { authorizationId, sale, card }),
  };
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { IsoDate } from '../../../domain/isoDate';
import type {
  Receivables,
  SettlementDetail,
  SettlementPage,
  SettlementSalePage,
} from '../../services/api/schema.generated';
import {
  getReceivables,
  getSettlement,
  listReceivableSales,
  listSettlements,
  listSettlementSales,
} from '../../services/api/settlements';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useReceivables(): UseQueryResult<Receivables> {
  return useQuery({
    queryKey: ['receivables', 'totals'],
    queryFn: getReceivables,
    meta: { isPersisted: true },
  });
}

export function useReceivableSales(settlementDate: IsoDate): PagedQuery<SettlementSalePage> {
  return usePagedQuery(['receivables', 'sales', settlementDate], cursor =>
    listReceivableSales(settlementDate, cursor),
  );
}

export function useSettlements(): PagedQuery<SettlementPage> {
  return usePagedQuery(['settlements', 'list'], listSettlements);
}

export function useSettlement(settlementId: string): UseQueryResult<SettlementDetail> {
  return useQuery({
    queryKey: ['settlements', 'detail', settlementId],
    queryFn: () => getSettlement(settlementId),
    meta: { isPersisted: true },
  });
}

export function useSettlementSales(settlementId: string): PagedQuery<SettlementSalePage> {
  return usePagedQuery(['settlements', 'sales', settlementId], cursor =>
    listSettlementSales(settlementId, cursor),
  );
}

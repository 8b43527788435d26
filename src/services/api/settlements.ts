import type { IsoDate } from '../../../domain/isoDate';
import { apiClient } from './client';
import type {
  Receivables,
  SettlementDetail,
  SettlementPage,
  SettlementSalePage,
} from './schema.generated';

export async function getReceivables(): Promise<Receivables> {
  return (await apiClient.get('/receivables')).data;
}

export async function listReceivableSales(
  settlementDate: IsoDate,
  cursor?: string,
): Promise<SettlementSalePage> {
  return (await apiClient.get(`/receivables/${settlementDate}/sales`, { params: { cursor } })).data;
}

export async function listSettlements(cursor?: string): Promise<SettlementPage> {
  return (await apiClient.get('/settlements', { params: { cursor } })).data;
}

export async function getSettlement(settlementId: string): Promise<SettlementDetail> {
  return (await apiClient.get(`/settlements/${settlementId}`)).data;
}

export async function listSettlementSales(
  settlementId: string,
  cursor?: string,
): Promise<SettlementSalePage> {
  return (await apiClient.get(`/settlements/${settlementId}/sales`, { params: { cursor } })).data;
}

import { apiClient } from './client';
import { downloadFile } from './downloadFile';
import type { MonthlyReport } from './schema.generated';

/** `month` is `YYYY-MM`. */
export async function getMonthlyReport(month: string): Promise<MonthlyReport> {
  return (await apiClient.get(`/reports/${month}`)).data;
}

export function exportMonthlyReport(month: string): Promise<ArrayBuffer> {
  return downloadFile(`/reports/${month}/pdf`);
}

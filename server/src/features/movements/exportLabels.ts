import type { MovementStatus, MovementType } from '../../database/schema.generated';
import type { Language } from '../../http/language';

const ENGLISH_LABELS = {
  fileName: 'statement.csv',
  headers: {
    date: 'Date',
    time: 'Time',
    type: 'Type',
    status: 'Status',
    amount: 'Amount',
    undebitedAmount: 'Amount not debited',
    name: 'Name',
    taxId: 'CPF/CNPJ',
    bank: 'Institution',
    description: 'Message',
    transactionId: 'Transaction ID',
  },
  types: {
    pix_in: 'Pix received',
    pix_out: 'Pix sent',
    ted_out: 'TED',
    p2p_in: 'Transfer received',
    p2p_out: 'Transfer sent',
    bill: 'Bill payment',
    sale_settlement: 'Sales deposit',
    fee: 'Sales fees',
    refund: 'Pix return',
  } satisfies Record<MovementType, string>,
  statuses: {
    pending: 'Pending',
    scheduled: 'Scheduled',
    completed: 'Completed',
    failed: 'Failed',
    reversed: 'Reversed',
    canceled: 'Canceled',
  } satisfies Record<MovementStatus | 'scheduled', string>,
};

export const EXPORT_LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  pt: {
    fileName: 'extrato.csv',
    headers: {
      date: 'Data',
      time: 'Hora',
      type: 'Tipo',
      status: 'Situação',
      amount: 'Valor',
      undebitedAmount: 'Valor não debitado',
      name: 'Nome',
      taxId: 'CPF/CNPJ',
      bank: 'Instituição',
      description: 'Mensagem',
      transactionId: 'ID da transação',
    },
    types: {
      pix_in: 'Pix recebido',
      pix_out: 'Pix enviado',
      ted_out: 'TED',
      p2p_in: 'Transferência recebida',
      p2p_out: 'Transferência enviada',
      bill: 'Pagamento de conta',
      sale_settlement: 'Depósito de vendas',
      fee: 'Taxas das vendas',
      refund: 'Devolução de Pix',
    },
    statuses: {
      pending: 'Pendente',
      scheduled: 'Agendada',
      completed: 'Concluída',
      failed: 'Falhou',
      reversed: 'Devolvida',
      canceled: 'Cancelada',
    },
  },
};

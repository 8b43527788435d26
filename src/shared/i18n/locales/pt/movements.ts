import type { Translation } from '../../Translation';
import type * as en from '../en';

export const movements: Translation<typeof en.movements> = {
  type: {
    pix_in: 'Pix recebido',
    pix_out: 'Pix enviado',
    ted_out: 'TED',
    p2p_in: 'Transferência',
    p2p_out: 'Transferência',
    bill: 'Pagamento',
    sale_settlement: 'Depósito',
    fee: 'Taxas das vendas',
    refund: 'Devolução',
  },
  reversal: 'Estorno',
  returned: 'Devolvido',
  sendAgain: 'Transferir de novo',
  status: {
    pending: 'Pendente',
    scheduled: 'Agendada',
    completed: 'Concluída',
    failed: 'Falhou',
    reversed: 'Devolvida',
    canceled: 'Cancelada',
  },
};

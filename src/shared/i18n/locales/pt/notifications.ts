import type { Translation } from '../../Translation';
import type * as en from '../en';

export const notifications: Translation<typeof en.notifications> = {
  title: 'Notificações',
  titleWithUnread_one: 'Notificações, {{count}} não lida',
  titleWithUnread_other: 'Notificações, {{count}} não lidas',
  unreadCount_one: '{{count}} não lida',
  unreadCount_other: '{{count}} não lidas',
  unread: 'Nova',
  markAllRead: 'Marcar todas como lidas',
  channelName: 'Vendas e conta',
  unavailableWhileBlocked: 'Você poderá ver os detalhes quando sua conta for desbloqueada.',
  summary: {
    title_one: '{{count}} nova notificação',
    title_other: '{{count}} novas notificações',
    message: 'Toque para ver o que aconteceu na sua conta.',
  },
  empty: {
    title: 'Nenhuma notificação ainda',
    message: 'Avisamos aqui quando uma venda for paga ou cair dinheiro na conta.',
  },
  denied: {
    title: 'Avisos desativados',
    message: 'Ative para saber na hora quando uma venda for paga.',
    action: 'Ativar',
  },
  types: {
    sale_paid: { title: 'Venda paga', message: '{{amount}}' },
    sales_settled: { title: 'Vendas depositadas', message: '{{amount}} no seu saldo' },
    money_received: { title: 'Dinheiro recebido', message: '{{amount}}' },
    transfer_failed: { title: 'Pagamento não enviado', message: '{{amount}} de volta ao saldo' },
    transfer_reversed: { title: 'Pagamento devolvido', message: '{{amount}} de volta ao saldo' },
    application_approved: { title: 'Conta aprovada', message: 'Você já pode começar a vender.' },
    application_rejected: {
      title: 'Cadastro não aprovado',
      message: 'Veja o motivo e envie de novo.',
    },
    account_blocked: { title: 'Conta bloqueada', message: 'Vendas e pagamentos estão suspensos.' },
    account_unblocked: {
      title: 'Conta desbloqueada',
      message: 'Você já pode vender e pagar de novo.',
    },
    recovery_requested: {
      title: 'Pedido de recuperação de acesso',
      message: 'Se não foi você, cancele o pedido agora.',
    },
  },
};

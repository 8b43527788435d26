import type { Translation } from '../../Translation';
import type * as en from '../en';

export const deletion: Translation<typeof en.deletion> = {
  title: 'Excluir conta',
  submit: 'Excluir minha conta',
  pinPurpose: 'Para excluir sua conta definitivamente',
  password: 'Sua senha, para confirmar',
  refused: {
    title: 'Ainda não dá para excluir',
    description: 'Resolva estas pendências para não deixar dinheiro para trás.',
    reason: 'Resolva antes as pendências acima.',
  },
  blockers: {
    balance: {
      title: 'Saldo de {{amount}}',
      nextStep: 'O saldo precisa estar zerado. Transfira para outra conta.',
    },
    pending_movement: {
      title_one: '{{count}} pagamento pendente',
      title_other: '{{count}} pagamentos pendentes',
      nextStep: 'Aguarde o envio de {{amount}} ou cancele o que está agendado.',
    },
    unsettled_sale: {
      title_one: '{{count}} venda a receber',
      title_other: '{{count}} vendas a receber',
      nextStep: 'Aguarde o depósito de {{amount}} e depois transfira.',
    },
    open_charge: {
      title_one: '{{count}} cobrança em aberto',
      title_other: '{{count}} cobranças em aberto',
      nextStep: 'Clientes ainda podem pagar {{amount}}. Cancele em Vendas ou aguarde.',
    },
  },
  allowed: { title: 'Antes de excluir', description: 'A exclusão da conta não pode ser desfeita.' },
  consequences: {
    access: {
      title: 'Você perde o acesso',
      message: 'Todos os aparelhos são desconectados. Exporte antes o extrato e as vendas.',
    },
    payments: {
      title: 'Você deixa de receber',
      message: 'Suas chaves Pix e maquininhas param de funcionar.',
    },
    records: {
      title: 'Os registros ficam guardados',
      message: 'Guardamos seu cadastro e suas transações, como a lei exige.',
    },
    photos: {
      title: 'Apagamos as fotos enviadas',
      message: 'E também seu e-mail, endereço e número de celular.',
    },
    identity: { title: 'Fica só um registro', message: 'Sua identificação e as análises.' },
  },
  done: {
    title: 'Conta excluída',
    description:
      'Obrigado por ter escolhido o Tilim. Você pode abrir uma nova conta quando quiser.',
    dismiss: 'Concluir',
  },
};

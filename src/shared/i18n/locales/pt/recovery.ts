import type { Translation } from '../../Translation';
import type * as en from '../en';

export const recovery: Translation<typeof en.recovery> = {
  title: 'Recuperar acesso',
  view: 'Ver',
  request: {
    heading: 'Confirme que é você',
    description:
      'Envie uma selfie segurando seu documento. Com a aprovação da nossa equipe, você cria novas senhas.',
    email: 'E-mail da conta',
    taxId: 'CPF ou CNPJ da conta',
    note: 'Use um celular que fique com você: só ele poderá concluir a recuperação.',
    submit: 'Tirar a selfie',
  },
  pending: {
    title: 'Recuperação em análise',
    message: 'Se os dados e a selfie conferirem com uma conta, a aprovação aparece aqui.',
    deadline: 'Validade: {{time}}',
    sent: 'Selfie enviada',
    next: 'Crie suas novas senhas',
  },
  withdraw: {
    action: 'Cancelar pedido',
    title: 'Cancelar este pedido?',
    message: 'Você poderá enviar outro, com uma nova selfie.',
    confirm: 'Sim, cancelar',
    keep: 'Continuar aguardando',
  },
  expired: {
    title: 'Pedido expirado',
    message:
      'Ele não foi aprovado ou usado no prazo. Confira o e-mail e o CPF ou CNPJ, e envie uma selfie nítida.\n\nSe você acabou de criar uma senha nova, entre com ela.',
    restart: 'Enviar novo pedido',
  },
  approved: {
    title: 'Recuperação aprovada',
    heading: 'Crie a senha de acesso',
    description: 'A de 6 dígitos vem em seguida. Os outros aparelhos serão desconectados.',
    password: 'Nova senha de acesso',
  },
  alert: {
    title: 'Alerta de segurança',
    banner: 'Outro aparelho pediu para trocar suas senhas',
    review: 'Conferir',
    heading: 'Foi você?',
    description:
      'Se o pedido for aprovado, o outro aparelho cria novas senhas e este é desconectado.',
    unknownDevice: 'Aparelho desconhecido',
    cancel: 'Não fui eu, cancelar',
    note: 'Se foi você, não precisa fazer nada aqui.',
    canceled: 'Pedido cancelado',
    emptyTitle: 'Nenhum pedido em aberto',
    emptyMessage: 'Nenhum outro aparelho está pedindo para trocar suas senhas.',
  },
};

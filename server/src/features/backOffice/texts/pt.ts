import type { en } from './en';

export const pt: typeof en = {
  name: 'Painel de análise',
  signOut: 'Sair',
  sections: {
    applications: 'Cadastros',
    recoveries: 'Recuperações',
    merchants: 'Lojistas',
    auditLog: 'Auditoria',
  },
  signIn: {
    title: 'Acesso de analistas',
    description: 'Para a equipe de compliance do Tilim. Lojistas entram pelo app.',
    password: 'Senha',
    submit: 'Entrar',
    refused: 'E-mail ou senha incorretos.',
    formatRateLimit: minutes => `Muitas tentativas. Tente de novo em ${minutes} min.`,
  },
  fields: {
    merchant: 'Lojista',
    legalName: { CPF: 'Nome completo', CNPJ: 'Razão social' },
    birthOrOpeningDate: { CPF: 'Data de nascimento', CNPJ: 'Data de abertura' },
    tradeName: 'Nome fantasia',
    taxId: 'CPF ou CNPJ',
    email: 'E-mail',
    phone: 'Celular',
    address: 'Endereço',
    postalCode: 'CEP',
    status: 'Situação',
    createdAt: 'Cadastrado em',
    submittedAt: 'Enviado em',
    requestedAt: 'Pedido em',
    expiresAt: 'Válido até',
    device: 'Aparelho',
    action: 'Ação',
    reviewer: 'Analista',
    occurredAt: 'Quando',
    amountOwed: 'Valor a devolver',
    reversedAt: 'Voltou em',
  },
  statuses: {
    draft: 'Incompleto',
    pending_review: 'Em análise',
    active: 'Ativo',
    rejected: 'Recusado',
    blocked: 'Bloqueado',
    deleted: 'Excluído',
    pending: 'Em análise',
    approved: 'Aprovado',
    canceled: 'Cancelado',
    completed: 'Concluído',
    expired: 'Vencido',
  },
  formatQueueLimit: (shownCount, totalCount) =>
    `Mostrando os ${shownCount} mais antigos de ${totalCount}.`,
  applications: {
    description: 'Cadastros completos à espera de decisão, do mais antigo ao mais novo.',
    empty: {
      title: 'Nenhum cadastro na fila',
      message: 'Um cadastro aparece aqui assim que o lojista envia a última foto.',
    },
  },
  recoveries: {
    description: 'Pedidos de quem esqueceu uma das senhas, do mais antigo ao mais novo.',
    empty: {
      title: 'Nenhuma recuperação na fila',
      message: 'Um pedido aparece aqui quando o lojista envia uma nova selfie pelo app.',
    },
  },
  merchants: {
    description: 'Todas as contas, da mais nova à mais antiga.',
    searchLabel: 'Nome, e-mail, CPF, CNPJ ou celular',
    search: 'Buscar',
    hasMore: 'Há mais contas. Refine a busca para achar a que você procura.',
    empty: {
      title: 'Nenhum lojista encontrado',
      message: 'Tente parte do nome ou do e-mail, ou o CPF, CNPJ ou celular completo.',
    },
  },
  unclaimed: {
    title: 'Valores a devolver',
    openList: 'Ver quem tem a receber',
    formatAccountCount: accountCount =>
      accountCount === 1
        ? 'Há valores a devolver a 1 ex-cliente'
        : `Há valores a devolver a ${accountCount} ex-clientes`,
    formatLastReversal: dateTime => `O último pagamento voltou em ${dateTime}.`,
    formatAmountOwed: amount => `${amount} a devolver a este lojista`,
    guidance: {
      title: 'Estes pagamentos voltaram depois da exclusão da conta',
      message:
        'Pergunte ao lojista para onde enviar o valor, registre a devolução e só então peça o pagamento ao financeiro.',
    },
    empty: {
      title: 'Nada a devolver',
      message: 'Uma conta excluída aparece aqui quando outro banco devolve um pagamento dela.',
    },
  },
  auditLog: {
    description: 'Quem fez o quê, do mais novo ao mais antigo, no horário de Brasília.',
    newest: 'Mais novos',
    older: 'Anteriores',
  },
  merchant: {
    data: 'Dados do cadastro',
    history: 'Histórico',
    noHistory: 'Nenhuma decisão até agora.',
    stale: {
      title: 'Sua decisão não foi salva',
      message: 'Esta conta mudou depois que você abriu a página. Confira os dados atuais abaixo.',
    },
    guidance: {
      draft: 'O lojista não terminou o cadastro, então ainda não há o que decidir.',
      pending_review:
        'Confira se o documento está legível, bate com os dados e é da pessoa da selfie.',
      active: 'O bloqueio impede novas cobranças e transferências na hora. O lojista é avisado.',
      rejected: 'O cadastro volta para a fila quando o lojista enviar de novo.',
      blocked: 'Com o desbloqueio, o lojista volta a cobrar e a movimentar a conta.',
      deleted: 'O lojista excluiu esta conta. Os registros ficam guardados.',
    },
    reasons: {
      application_rejected: {
        label: 'Motivo da recusa',
        hint: 'O lojista lê este texto no app. Diga o que corrigir.',
      },
      balance_returned: {
        label: 'Destino do valor',
        hint: 'Chave Pix ou conta em nome do lojista. Registre antes de pagar.',
      },
      account_blocked: { label: 'Motivo do bloqueio', hint: 'Só analistas veem este texto.' },
    },
    formatReasonError: maxLength => `Preencha este campo com até ${maxLength} caracteres.`,
  },
  recovery: {
    title: 'Recuperação de acesso',
    comparison: 'Compare as fotos',
    data: 'Pedido',
    openAccount: 'Ver a conta',
    guidance:
      'Aprove só se o rosto e o documento forem os do cadastro. O aparelho que pediu poderá criar novas senhas.',
    closed: 'Este pedido não precisa mais de decisão.',
    stale: {
      title: 'Sua decisão não foi salva',
      message: 'Este pedido foi cancelado, venceu ou foi decidido depois que você abriu a página.',
    },
  },
  photos: {
    title: 'Fotos',
    hint: 'Selecione uma foto para ver em tamanho real.',
    missing: 'Não enviada',
    kinds: {
      id_front: 'Frente do documento',
      id_back: 'Verso do documento',
      selfie: 'Selfie do cadastro',
    },
    recoverySelfie: 'Nova selfie com documento',
  },
  decision: 'Decisão',
  decisions: {
    application_approved: 'Aprovar cadastro',
    application_rejected: 'Recusar cadastro',
    account_blocked: 'Bloquear conta',
    account_unblocked: 'Desbloquear conta',
    balance_returned: 'Registrar devolução',
    recovery_approved: 'Aprovar recuperação',
    recovery_rejected: 'Recusar recuperação',
  },
  actions: {
    signed_in: 'Entrou no painel',
    application_approved: 'Cadastro aprovado',
    application_rejected: 'Cadastro recusado',
    account_blocked: 'Conta bloqueada',
    account_unblocked: 'Conta desbloqueada',
    balance_returned: 'Devolução registrada',
    recovery_approved: 'Recuperação aprovada',
    recovery_rejected: 'Recuperação recusada',
  },
  savedMessage: 'A decisão ficou registrada na auditoria.',
};

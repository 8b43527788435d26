import type { Language } from '../http/language';

const en = {
  operator: 'Payments and digital account by Tilim',
  otherLanguage: { code: 'pt', name: 'Português' },
  retry: 'Try again',
  errors: {
    notFound: {
      title: 'Page not found',
      message:
        'Check that the address is complete. If it is a payment link, ask the shop to send it again.',
    },
    formExpired: {
      title: 'This form has expired',
      message: 'Nothing was changed. Open the page again and repeat what you were doing.',
    },
    badRequest: {
      title: "We couldn't read what was sent",
      message: 'Nothing was changed. Open the page again and check what you typed.',
    },
    serverError: {
      title: 'Something went wrong on our side',
      message: 'Wait a moment and open the page again to see where things stand.',
    },
  },
};

const pt: typeof en = {
  operator: 'Pagamentos e conta digital Tilim',
  otherLanguage: { code: 'en', name: 'English' },
  retry: 'Tentar de novo',
  errors: {
    notFound: {
      title: 'Página não encontrada',
      message:
        'Confira se o endereço está completo. Se for um link de pagamento, peça à loja para enviar de novo.',
    },
    formExpired: {
      title: 'Este formulário expirou',
      message: 'Nada foi alterado. Abra a página de novo e repita o que estava fazendo.',
    },
    badRequest: {
      title: 'Não conseguimos ler o envio',
      message: 'Nada foi alterado. Abra a página de novo e confira o que digitou.',
    },
    serverError: {
      title: 'Algo deu errado do nosso lado',
      message: 'Aguarde um instante e abra a página de novo para ver como ficou.',
    },
  },
};

export const COMMON_TEXTS: Record<Language, typeof en> = { en, pt };

import type { Translation } from '../../Translation';
import type * as en from '../en';

export const tap: Translation<typeof en.tap> = {
  allowNfc: 'Permitir NFC',
  openSettings: 'Abrir configurações',
  installmentTerms: 'Crédito · {{installments}}x de {{amount}}',
  prompts: {
    waiting: {
      title: 'Aproxime o cartão',
      message: 'Encoste na parte de trás do celular e segure até vibrar.',
    },
    cardRemoved: {
      title: 'Aproxime de novo',
      message: 'O cartão saiu antes da hora. Segure até o celular vibrar.',
    },
    reading: { title: 'Lendo o cartão…', message: 'Segure só mais um instante.' },
    cardRead: { title: 'Autorizando…', message: 'Cartão lido. Já pode afastar.' },
  },
  notices: {
    consentRequired: {
      title: 'Usar o NFC para ler cartões?',
      message:
        'O Tilim só lê um cartão com a cobrança na tela e nunca salva o número neste celular.',
    },
    nfcDisabled: {
      title: 'O NFC está desligado',
      message: 'Ligue o NFC nas configurações do celular. A cobrança fica esperando aqui.',
    },
    nfcUnsupported: {
      title: 'Este celular não aceita cartões por aproximação',
      message: 'Você ainda pode cobrar com maquininha, Pix, link ou venda digitada.',
    },
    offline: {
      title: 'Aguardando conexão',
      message: 'O cartão poderá ser lido assim que a internet voltar.',
    },
    refused: { title: 'A cobrança não foi feita', message: 'Nada foi cobrado no cartão.' },
    timeout: {
      title: 'Nenhum cartão detectado',
      message: 'Nada foi cobrado. Tente de novo, com o cartão perto da câmera traseira.',
    },
    unsupportedCard: {
      title: 'Este cartão não é aceito',
      message: 'Use Visa, Mastercard ou Elo por aproximação, no cartão, celular ou relógio.',
    },
    creditUnavailable: {
      title: 'Este cartão só tem débito',
      message: 'Tente outro cartão ou volte e escolha débito.',
    },
    debitUnavailable: {
      title: 'Este cartão só tem crédito',
      message: 'Tente outro cartão ou volte e escolha crédito.',
    },
    contactlessRefused: {
      title: 'O cartão recusou a aproximação',
      message: 'Nada foi cobrado. Insira o cartão em uma maquininha ou tente outro.',
    },
    walletLocked: {
      title: 'Desbloqueie a carteira digital',
      message: 'O cliente precisa desbloquear o celular ou relógio e aproximar de novo.',
    },
    readerFailed: {
      title: 'Não conseguimos ler o cartão',
      message: 'Nada foi cobrado. Tente de novo, com um cartão por vez.',
    },
  },
};

import type { Translation } from '../../Translation';
import type * as en from '../en';

export const errors: Translation<typeof en.errors> = {
  network_error: 'Não conseguimos conectar ao Tilim. Confira sua internet e tente de novo.',
  timeout: 'O Tilim demorou para responder. Tente de novo.',
  malformed_request: 'Não conseguimos ler o que foi enviado. Tente de novo.',
  unauthorized: 'Sua sessão terminou. Entre de novo.',
  not_found: 'Não encontramos isso na sua conta.',
  payload_too_large: 'Isso é grande demais para enviar.',
  validation_failed: 'Alguns dados não são válidos. Confira e tente de novo.',
  invalid_value: 'Confira este campo.',
  rate_limited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  internal_error: 'Algo deu errado. Tente de novo em instantes.',
  processor_unavailable: 'A rede de pagamentos não está respondendo. Tente de novo em instantes.',

  invalid_credentials: 'E-mail ou senha incorretos.',
  merchant_not_active: 'Sua conta não pode vender nem movimentar dinheiro agora.',

  pin_not_set: 'Crie sua senha de 6 dígitos primeiro.',
  pin_already_set: 'Esta conta já tem uma senha de 6 dígitos.',
  wrong_pin: 'Senha incorreta.',
  pin_locked: 'Três senhas incorretas. As saídas ficam bloqueadas por 30 minutos.',

  idempotency_key_reused:
    'Este pagamento já foi enviado com outros dados. Confira seu extrato e suas vendas.',
  idempotency_key_canceled: 'Este pagamento foi cancelado. Nenhum valor foi movimentado.',

  method_disabled: 'Esta forma de pagamento está desativada.',
  amount_out_of_range: 'Cobre entre R$ 1,00 e R$ 50.000,00.',
  installments_not_allowed: 'Este número de parcelas não está disponível.',
  installment_below_minimum: 'Cada parcela precisa ser de pelo menos R$ 5,00.',
  net_not_positive: 'Este valor não cobre a taxa.',
  buyer_total_changed: 'A taxa mudou. Confira o novo total antes de cobrar.',
  invalid_card_number: 'Confira o número do cartão.',
  invalid_card_expiry: 'Confira a validade.',
  invalid_card_cvv: 'O código de segurança tem 3 ou 4 dígitos.',

  insufficient_balance: 'Saldo insuficiente',
  already_paid: 'Este pagamento já foi feito.',
  invalid_pix_key: 'Esta chave Pix não é válida. Confira o que você digitou.',
  recipient_not_found: 'Não encontramos uma conta com esses dados.',
  transfer_to_self: 'Esta é a sua própria conta. Escolha outro destinatário.',
  lookup_expired: 'Já passou muito tempo. Volte e busque o destinatário de novo.',
  amount_is_fixed: 'O valor deste pagamento não pode ser alterado.',
};

export const requestErrors = {
  network_error: 'Não conseguimos conectar ao Tilim. Confira sua internet e tente de novo.',
  timeout: 'O Tilim demorou para responder. Tente de novo.',
  malformed_request: 'Não conseguimos ler o que foi enviado. Tente de novo.',
  unauthorized: 'Sua sessão terminou. Entre de novo.',
  not_found: 'Não encontramos este item na sua conta.',
  payload_too_large: 'O conteúdo é grande demais para enviar.',
  validation_failed: 'Alguns dados não são válidos. Confira e tente de novo.',
  invalid_value: 'Confira este campo.',
  rate_limited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  internal_error: 'Algo deu errado. Tente de novo em instantes.',
  processor_unavailable: 'A rede de pagamentos não está respondendo. Tente de novo em instantes.',
  idempotency_key_reused:
    'Este pagamento já foi enviado com outros dados. Confira seu extrato e suas vendas.',
  idempotency_key_canceled: 'Este pagamento foi cancelado. Nenhum valor foi movimentado.',
};

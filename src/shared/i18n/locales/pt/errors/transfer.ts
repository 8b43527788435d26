export const transferErrors = {
  insufficient_balance: 'Saldo insuficiente',
  already_paid: 'Este pagamento já foi feito.',
  invalid_pix_key: 'Esta chave Pix não é válida. Confira o que você digitou.',
  recipient_not_found: 'Não encontramos uma conta com esses dados.',
  transfer_to_self: 'Esta é a sua própria conta. Escolha outro destinatário.',
  lookup_expired: 'A consulta expirou. Volte e busque o destinatário de novo.',
  amount_is_fixed: 'O valor deste pagamento não pode ser alterado.',
  invalid_pix_code: 'Este código Pix está com erro. Copie de novo ou peça outro.',
  pix_code_incomplete: 'Falta uma parte deste código Pix. Copie o código inteiro.',
  pix_code_not_payable: 'Este código não pode ser pago com Pix.',
  pix_code_expired: 'Este código Pix expirou. Peça um novo.',
  pix_key_taken:
    'Esta chave já está em uso. Exclua a chave da conta atual antes de cadastrar aqui.',
  pix_key_limit_reached: 'Você chegou ao limite de chaves. Exclua uma para cadastrar outra.',
  pix_key_required: 'Cadastre uma chave Pix para receber.',
  wrong_confirmation_code: 'Este código está errado ou expirou. Confira ou peça um novo.',
  pix_not_returnable: 'Só é possível devolver um Pix recebido.',
  pix_return_expired: 'Um Pix só pode ser devolvido em até 90 dias.',
  pix_already_returned: 'Este Pix já foi devolvido.',
  invalid_bank: 'Escolha um banco da lista.',
  invalid_branch: 'Informe a agência com até 4 dígitos.',
  invalid_account_number: 'Informe a conta com o dígito, como 12345-6.',
  invalid_holder_tax_id: 'Este CPF ou CNPJ não é válido. Confira os dígitos.',
  ted_not_cancelable: 'Esta TED não está mais agendada e não pode ser cancelada.',
  invalid_phone_or_tax_id: 'Informe um celular com DDD, um CPF ou um CNPJ.',
  bill_invalid_character: 'O código da conta tem só números. Confira o que você digitou.',
  bill_wrong_length: 'O código tem 47 números, ou 48 se começar com 8.',
  bill_unknown_value_identifier: 'O terceiro número está errado. Confira o início do código.',
  bill_wrong_block_1_check_digit:
    'O dígito verificador do 1º bloco não confere. Revise esse bloco.',
  bill_wrong_block_2_check_digit:
    'O dígito verificador do 2º bloco não confere. Revise esse bloco.',
  bill_wrong_block_3_check_digit:
    'O dígito verificador do 3º bloco não confere. Revise esse bloco.',
  bill_wrong_block_4_check_digit:
    'O dígito verificador do 4º bloco não confere. Revise esse bloco.',
  bill_wrong_general_check_digit:
    'O dígito verificador geral não confere. Revise o código, principalmente o final.',
  bill_not_found: 'Esta conta não está registrada. Fale com quem a emitiu.',
  bill_expired: 'Esta conta não pode mais ser paga. Peça uma segunda via.',
};

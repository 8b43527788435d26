export const MASKED_AMOUNT = 'R$ ••••';

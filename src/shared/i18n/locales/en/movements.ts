export const movements = {
  type: {
    pix_in: 'Pix received',
    pix_out: 'Pix sent',
    ted_out: 'TED',
    p2p_in: 'Transfer received',
    p2p_out: 'Transfer sent',
    bill: 'Bill payment',
    sale_settlement: 'Sales deposit',
    fee: 'Sales fees',
    refund: 'Pix return',
  },
  reversal: 'Money back',
  returned: 'Returned',
  sendAgain: 'Send again',
  status: {
    pending: 'Pending',
    scheduled: 'Scheduled',
    completed: 'Completed',
    failed: 'Failed',
    reversed: 'Reversed',
    canceled: 'Canceled',
  },
} as const;

import type { TFunction } from 'i18next';
import { z } from 'zod';
import { isSlipDueDateAllowed } from '../../../../../domain/chargeLimits';
import { getBusinessDate } from '../../../../../domain/isoDate';
import { normalizePastedText } from '../../../../../domain/pastedText';
import type { SlipTerms } from '../../../../hooks/charge/openChargeOperation';
import { createDateRule, createTaxIdRule } from '../../../elements/form/fieldRules';

export function createSlipSchema(t: TFunction): z.ZodType<SlipTerms, SlipTerms> {
  return z.object({
    payerName: z.string().overwrite(normalizePastedText).min(1, t('charge.slip.missingPayerName')),
    payerTaxId: createTaxIdRule(t),
    dueDate: createDateRule(t).refine(
      dueDate => isSlipDueDateAllowed(dueDate, getBusinessDate(new Date())),
      t('errors.due_date_out_of_range'),
    ),
  });
}

import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getLastSlipPaymentDate,
  MAX_SLIP_DUE_DAYS,
  MIN_SLIP_DUE_DAYS,
} from '../../../../../domain/chargeLimits';
import { addDays, getBusinessDate } from '../../../../../domain/isoDate';
import { Card, Chip, Row } from '../../../../design-system';
import type { SlipTerms } from '../../../../hooks/charge/openChargeOperation';
import { useFormatters } from '../../../../hooks/useFormatters';
import { DateField } from '../../../elements/form/DateField';
import { createDateRule } from '../../../elements/form/fieldRules';

const SUGGESTED_DAY_COUNTS = [3, 15, 30];

export function DueDateCard({ form }: { form: UseFormReturn<SlipTerms> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getBusinessDate(new Date());
  const dueDateText = useWatch({ control: form.control, name: 'dueDate' });
  const dueDate = createDateRule(t).safeParse(dueDateText).data;
  const lastPaymentDate = dueDate && getLastSlipPaymentDate(dueDate);

  return (
    <Card gap="md">
      <DateField
        control={form.control}
        name="dueDate"
        label={t('openCharge.dueDate')}
        hint={
          lastPaymentDate &&
          t('charge.slip.payableUntil', { date: formatDate(lastPaymentDate, 'weekdayDayMonth') })
        }
        minimumDate={addDays(today, MIN_SLIP_DUE_DAYS)}
        maximumDate={addDays(today, MAX_SLIP_DUE_DAYS)}
        returnKeyType="done"
      />
      <Row gap="sm" wrap>
        {SUGGESTED_DAY_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('charge.dayCount', { count })}
            isSelected={dueDate === addDays(today, count)}
            onPress={() =>
              form.setValue('dueDate', addDays(today, count), { shouldValidate: true })
            }
          />
        ))}
      </Row>
    </Card>
  );
}

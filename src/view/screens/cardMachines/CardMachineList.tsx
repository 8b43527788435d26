import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, ListRow, ListSkeleton } from '../../../design-system';
import { useCardMachines } from '../../../hooks/cardMachines/useCardMachines';
import type { CardMachine } from '../../../services/api/schema.generated';
import { QueryError } from '../../elements/QueryError';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';

interface CardMachineListProps {
  isDisabled?: boolean;
  onSelect: (machine: CardMachine) => void;
}

/** The paired machines, or the loading, error or empty state in their place. */
export function CardMachineList({ isDisabled, onSelect }: CardMachineListProps): ReactElement {
  const { t } = useTranslation();
  const { data: machines, error, refetch } = useCardMachines();

  if (!machines) {
    return error ? (
      <QueryError error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton label={t('common.loading')} rowCount={2} />
    );
  }
  if (machines.length === 0) {
    return (
      <EmptyState
        illustration="cardMachine"
        title={t('cardMachine.empty.title')}
        message={t('cardMachine.empty.message')}
      />
    );
  }
  return (
    <ListCard>
      {machines.map(machine => (
        <ListRow
          key={machine.id}
          icon={SALE_METHOD_ICONS.machine}
          title={machine.name}
          subtitle={`${machine.model} · ${machine.serialNumber}`}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => onSelect(machine)}
        />
      ))}
    </ListCard>
  );
}

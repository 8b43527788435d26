import { useTranslation } from 'react-i18next';
import { useCardMachines } from '../../../hooks/cardMachines/useCardMachines';

/** Returns `Counter · connected` or `2 machines connected`. Undefined while loading. */
export function useCardMachineSummary(): string | undefined {
  const { t } = useTranslation();
  const { data: machines } = useCardMachines();
  if (!machines) {
    return undefined;
  }
  const [firstMachine] = machines;
  return firstMachine
    ? t('cardMachine.summary', { count: machines.length, name: firstMachine.name })
    : t('cardMachine.unpairedSummary');
}

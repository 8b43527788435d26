import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../design-system';
import type { PaymentSettings } from '../../services/api/schema.generated';
import { getSettings, updateSettings } from '../../services/api/settings';
import { SETTINGS_QUERY_KEY } from '../charge/usePaymentSettings';

export type SettingsChange = Partial<PaymentSettings>;

interface SettingsEditor {
  /** The changes that the server has not answered yet, to draw over the saved settings. */
  pendingChanges: SettingsChange;
  saveError: Error | null;
  saveChange(change: SettingsChange): void;
}

/** `PUT` replaces every field, so cached settings could revert a change made on another phone. */
async function applyChange(change: SettingsChange): Promise<PaymentSettings> {
  return updateSettings({ ...(await getSettings()), ...change });
}

/** Saves changes one at a time, in order. A change that fails is dropped, and the others stay. */
export function useSettingsEditor(): SettingsEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [saveError, setSaveError] = useState<Error | null>(null);

  const { mutate } = useMutation({
    mutationKey: SETTINGS_QUERY_KEY,
    scope: { id: 'settings' },
    mutationFn: applyChange,
    onMutate: () => setSaveError(null),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
    onError(error) {
      setSaveError(error);
      if (!navigation.isFocused()) {
        showToast(t('paymentSettings.saveFailed'));
      }
    },
  });
  const changes = useMutationState({
    filters: { mutationKey: SETTINGS_QUERY_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });

  return { pendingChanges: Object.assign({}, ...changes), saveError, saveChange: mutate };
}

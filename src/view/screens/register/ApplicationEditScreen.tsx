import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useApplicationAction } from '../../../hooks/registration/useApplicationAction';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { updateApplication } from '../../../services/api/registration';
import { getApplicationValues, type Section } from './applicationSchema';
import { SectionForm } from './SectionForm';
import { useApplicationForm, type FieldRefusal } from './useApplicationForm';

type ApplicationEditScreenProps = StaticScreenProps<{ section: Section; refusal?: FieldRefusal }>;

export function ApplicationEditScreen({ route }: ApplicationEditScreenProps): ReactElement {
  const { section, refusal } = route.params;
  const navigation = useNavigation();
  const save = useApplicationAction(updateApplication, () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const form = useApplicationForm(getApplicationValues(useMerchant()), section, save.error);
  const { showRefusal } = form;

  useEffect(() => showRefusal(refusal), [refusal, showRefusal]);

  return (
    <SectionForm
      form={form}
      mode="edit"
      request={save}
      onSubmit={() => save.run(form.getValues())}
    />
  );
}

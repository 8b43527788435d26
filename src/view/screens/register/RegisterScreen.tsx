import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRegister } from '../../../hooks/registration/useRegister';
import { EMPTY_APPLICATION, SECTIONS } from './applicationSchema';
import { SectionForm } from './SectionForm';
import { useApplicationForm } from './useApplicationForm';

/** The steps that precede the session. The photos and the review follow, signed in to a draft. */
export function RegisterScreen(): ReactElement {
  const register = useRegister();
  const form = useApplicationForm(EMPTY_APPLICATION, 'identity', register.error);
  const { section, setSection } = form;
  const sectionIndex = SECTIONS.indexOf(section);

  usePreventRemove(sectionIndex > 0, () => setSection(SECTIONS[sectionIndex - 1] ?? section));

  function completeSection(): void {
    const nextSection = SECTIONS[sectionIndex + 1];
    if (nextSection) {
      setSection(nextSection);
    } else {
      register.run({ password: '', ...form.getValues() });
    }
  }

  return <SectionForm form={form} mode="register" request={register} onSubmit={completeSection} />;
}

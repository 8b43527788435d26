import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { normalizeStateCode } from '../../../../domain/address';
import { Card, Column, Row } from '../../../design-system';
import { formatPostalCodeInput } from '../../elements/form/fieldInput';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { FormField } from '../../elements/FormField';
import type { SectionFieldsProps } from './useApplicationForm';

const NarrowColumn = styled.View`
  width: 34%;
`;

export function AddressFields({ form, onSubmit }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  return (
    <Card gap="lg">
      <FormField
        control={control}
        name="address.postalCode"
        label={t('register.address.postalCode')}
        placeholder="00000-000"
        icon={MapPin}
        inputMode="numeric"
        autoComplete="postal-code"
        formatText={formatPostalCodeInput}
        {...getNextFieldProps(() => setFocus('address.street'))}
      />
      <FormField
        control={control}
        name="address.street"
        label={t('register.address.street')}
        // On Android, React Native maps `address-line1` to the state and `address-line2` to the city.
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        autoCapitalize="words"
        {...getNextFieldProps(() => setFocus('address.number'))}
      />
      <Row gap="md" align="flex-start">
        <NarrowColumn>
          <FormField
            control={control}
            name="address.number"
            label={t('register.address.number')}
            keyboardType="numbers-and-punctuation"
            {...getNextFieldProps(() => setFocus('address.complement'))}
          />
        </NarrowColumn>
        <Column flex>
          <FormField
            control={control}
            name="address.complement"
            label={t('register.address.complement')}
            placeholder={t('register.address.optional')}
            textContentType="streetAddressLine2"
            {...getNextFieldProps(() => setFocus('address.district'))}
          />
        </Column>
      </Row>
      <FormField
        control={control}
        name="address.district"
        label={t('register.address.district')}
        textContentType="sublocality"
        autoCapitalize="words"
        {...getNextFieldProps(() => setFocus('address.city'))}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormField
            control={control}
            name="address.city"
            label={t('register.address.city')}
            autoComplete={Platform.select({ android: 'postal-address-locality' })}
            textContentType="addressCity"
            autoCapitalize="words"
            {...getNextFieldProps(() => setFocus('address.state'))}
          />
        </Column>
        <NarrowColumn>
          <FormField
            control={control}
            name="address.state"
            label={t('register.address.state')}
            autoCapitalize="characters"
            autoCorrect={false}
            formatText={normalizeStateCode}
            returnKeyType="done"
            onSubmitEditing={onSubmit}
          />
        </NarrowColumn>
      </Row>
    </Card>
  );
}

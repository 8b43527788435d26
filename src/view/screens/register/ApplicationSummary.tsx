import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, useIsLargeText } from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useFormatters } from '../../../hooks/useFormatters';
import { getApplicationValues, SECTIONS } from './applicationSchema';

const SECTION_ICONS = { identity: User, contact: Smartphone, address: MapPin };

/** One row for each section of the application. A row opens its section for editing. */
export function ApplicationSummary(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { address, ...values } = getApplicationValues(useMerchant());
  const linesBySection = {
    identity: [
      values.legalName,
      `${values.taxType} ${values.taxId}`,
      formatDate(values.birthOrOpeningDate, 'long'),
      values.tradeName,
    ],
    contact: [values.phone, values.email],
    address: [
      [address.street, address.number, address.complement].filter(Boolean).join(', '),
      address.district,
      `${address.city}, ${address.state}`,
      address.postalCode,
    ],
  };

  return (
    <ListCard>
      {SECTIONS.map(section => {
        const [title = '', ...details] = linesBySection[section].filter(Boolean);
        return (
          <ListRow
            key={section}
            aria-label={[t(`register.${section}.edit`), title, ...details].join(', ')}
            // With large text, an e-mail address needs the icon's width.
            icon={isLargeText ? undefined : SECTION_ICONS[section]}
            title={title}
            subtitle={details.join('\n')}
            trailing={<Icon icon={Pencil} size={18} color="accent" />}
            onPress={() => navigation.navigate('ApplicationEdit', { section })}
          />
        );
      })}
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../design-system';

export function MonthlyReportLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        icon={FileText}
        title={t('report.title')}
        subtitle={t('report.description')}
        hasChevron
        onPress={() => navigation.navigate('MonthlyReport')}
      />
    </ListCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../ui/ListRow';

export function ImportProfileRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="document-attach-outline"
      title="Import your profile"
      subtitle="From LinkedIn or a JSON Resume"
      onPress={() => navigation.navigate('ProfileImport')}
    />
  );
}

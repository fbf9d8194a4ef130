import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryStateView } from '../../components/ui/QueryStateView';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useApplications } from '../../data/applications';
import { useIsSetupFinished } from '../../data/profile';
import { useEditQueueState } from '../../data/queue/useEditQueue';
import { formatCount } from '../../formatting/text';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { listCompaniesWithAccess, type CompanyAccess } from './companyAccess';
import { CompanyAccessCard } from './CompanyAccessCard';

export function ProfileVisibilityScreen({ navigation }: StackScreenProps<'ProfileVisibility'>): ReactElement {
  const applicationsQuery = useApplications();
  const pendingEdits = useEditQueueState((state) => state.pendingEdits);
  const isSetupFinished = useIsSetupFinished();
  const openHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  function renderCompanies(companies: CompanyAccess[]): ReactElement {
    if (companies.length === 0) {
      return (
        <ScreenContent>
          <EmptyState
            illustration="privacy"
            title="Only you can see your profile"
            message="A company sees your profile, salary and intro video only after you tap Interested on one of its jobs."
            action={isSetupFinished ? { label: 'See matched jobs', onPress: openHome } : undefined}
          />
        </ScreenContent>
      );
    }
    return (
      <FlashList
        data={companies}
        keyExtractor={(company) => company.companyId}
        renderItem={({ item }) => <CompanyAccessCard company={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Banner
            tone="accent"
            icon="lock-closed-outline"
            title={`${formatCount(companies.length, 'company', 'companies')} can see your profile, salary and intro video`}
            message="No other company can find you. Access ends when your last application there is withdrawn or rejected."
          />
        }
      />
    );
  }

  return (
    <Screen title="Who can see my profile" onBack={navigation.goBack} isScrollable={false}>
      <QueryStateView queries={[applicationsQuery]} errorTitle="Couldn't load who has access">
        {(applications) => renderCompanies(listCompaniesWithAccess(applications, pendingEdits))}
      </QueryStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });

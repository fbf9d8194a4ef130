import { useNavigation } from '@react-navigation/native';
import { isApplicationActive, type Application } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ListRow } from '../../components/ui/ListRow';
import { Monogram } from '../../components/ui/Monogram';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useIsEditPending } from '../../data/queue/useEditQueue';
import { useServerClock } from '../../data/serverClock';
import { formatDate } from '../../formatting/dates';
import { spacing } from '../../theme';
import type { CompanyAccess } from './companyAccess';

function describeAccess(application: Application, isPending: boolean, now: number): string {
  if (!isPending) return `You tapped Interested on ${formatDate(application.createdAt, now)}`;
  return isApplicationActive(application)
    ? 'Access starts once your interest is sent'
    : 'Access ends once your withdrawal is sent';
}

function AccessReasonRow({ application }: { application: Application }): ReactElement {
  const navigation = useNavigation();
  const getServerTime = useServerClock();
  const isPending = useIsEditPending(application.id);
  return (
    <>
      <Divider />
      <ListRow
        title={application.jobTitle}
        subtitle={describeAccess(application, isPending, getServerTime())}
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
      />
    </>
  );
}

export function CompanyAccessCard({ company }: { company: CompanyAccess }): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Monogram name={company.companyName} />
        <Text role="heading" variant="cardTitle" style={styles.name}>
          {company.companyName}
        </Text>
      </Row>
      {company.applications.map((application) => (
        <AccessReasonRow key={application.id} application={application} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md }, name: { flex: 1 } });

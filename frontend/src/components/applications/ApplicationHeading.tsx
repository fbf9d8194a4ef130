import type { Application } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useCatalogue } from '../../data/jobs/catalogue';
import { CompanyLogo } from '../jobs/CompanyLogo';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ApplicationHeadingProps {
  application: Application;
  /** Follows the company name. */
  detail?: string;
  /** Marks a heading inside a control that opens another screen, and limits its text to two lines. */
  hasChevron?: boolean;
}

export function ApplicationHeading({ application, detail, hasChevron = false }: ApplicationHeadingProps): ReactElement {
  const { jobTitle, companyId, companyName } = application;
  const logoUrl = useCatalogue().data?.companiesById.get(companyId)?.logoUrl;
  const maxLineCount = hasChevron ? 2 : undefined;
  return (
    <Row gap="md" align={hasChevron ? 'center' : 'flex-start'}>
      <CompanyLogo name={companyName} logoUrl={logoUrl} />
      <Stack flex={1} gap="xxs">
        <Text variant="cardTitle" numberOfLines={maxLineCount}>
          {jobTitle}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={detail ? undefined : maxLineCount}>
          {detail ? `${companyName} · ${detail}` : companyName}
        </Text>
      </Stack>
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </Row>
  );
}

import { IMPORT_SIZE_LIMITS_MB } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Illustration } from '../ui/Illustration';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ImportInstructions(): ReactElement {
  const { archive, text } = IMPORT_SIZE_LIMITS_MB;
  return (
    <>
      <Card>
        <Illustration name="document" />
        <Stack gap="xs">
          <Text role="heading" variant="heading" align="center">
            Skip the typing
          </Text>
          <Text color="textMuted" align="center">
            The file is read on this phone, and you review everything before it is saved.
          </Text>
        </Stack>
      </Card>
      <Card>
        <SectionLabel>What you can import</SectionLabel>
        <ListRow
          icon="logo-linkedin"
          title="LinkedIn data export"
          subtitle="In LinkedIn's settings, open Data privacy and request your data. Choose the ZIP, or its CSV files."
        />
        <Divider />
        <ListRow
          icon="code-slash-outline"
          title="JSON Resume"
          subtitle="A file from a resume builder, or your own Rolelight download."
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {`ZIP files up to ${archive} MB, other files up to ${text} MB.`}
      </Text>
    </>
  );
}

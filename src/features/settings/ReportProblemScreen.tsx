import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { formatReportDetails } from './formatReportDetails';
import { useContainer } from '../../container/ContainerContext';
import { useActiveProfile, useCalculation } from '../../container/stateHooks';
import { parseNotes } from '../../domain/notes';
import { BackHeader } from '../../layouts/Header';
import { ScreenLayout } from '../../layouts/ScreenLayout';
import { useDiscardGuard } from '../../layouts/useDiscardGuard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { NotesCard } from '../../ui/form/NotesCard';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';

export function ReportProblemScreen(): ReactNode {
  const navigation = useNavigation();
  const { appInfo, feedback } = useContainer().services;
  const details = formatReportDetails(appInfo.version, useCalculation(useActiveProfile()));
  const [description, setDescription] = useState('');
  const { error } = parseNotes(description);
  const hasDescription = description.trim() !== '';
  const liftGuard = useDiscardGuard(hasDescription, 'Your report has not been sent.');

  async function sendReport(): Promise<void> {
    try {
      const isSent = await feedback.sendReport({
        recipient: appInfo.supportEmail,
        subject: 'Pitjet problem report',
        body: `${description}\n\n${details}`,
      });
      if (!isSent) return;
      liftGuard();
      navigation.goBack();
    } catch {
      showToast(`Could not open your mail. Write to ${appInfo.supportEmail}.`);
    }
  }

  return (
    <ScreenLayout
      hasTextFields
      header={<BackHeader title="Report a problem" />}
      footer={
        <Button
          label="Write the email"
          isDisabled={!hasDescription || error !== undefined}
          onPress={() => void sendReport()}
        />
      }
    >
      <NotesCard
        label="What went wrong?"
        placeholder="What you did, and what you expected"
        text={description}
        error={error}
        onChangeText={setDescription}
      />
      <SectionLabel>Also sent</SectionLabel>
      <Card>
        <Text variant="secondary" selectable>
          {details}
        </Text>
      </Card>
      <Text variant="secondary" color="textMuted">
        Your location and your logbook are not sent.
      </Text>
    </ScreenLayout>
  );
}

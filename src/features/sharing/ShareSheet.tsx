import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { ShareCard } from './ShareCard';
import { useContainer } from '../../container/ContainerContext';
import { useSettings } from '../../container/stateHooks';
import type { SnapshotContent } from '../../domain/snapshot';
import { SheetLayout } from '../../layouts/SheetLayout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { createShareLink } from '../../workflows/createShareLink';

function useShareUrl(snapshot: SnapshotContent): string | undefined {
  const container = useContainer();
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    let isMounted = true;
    void createShareLink(container, snapshot).then((link) => {
      if (!isMounted) return;
      setUrl(link.url);
      if (link.isFallback) showToast('Could not upload, so the jetting is inside the link. It works the same.');
    });
    return () => {
      isMounted = false;
    };
  }, [container, snapshot]);

  return url;
}

export function ShareSheet({ route }: StaticScreenProps<{ snapshot: SnapshotContent }>): ReactNode {
  const { sharing } = useContainer().services;
  const units = useSettings();
  const { snapshot } = route.params;
  const url = useShareUrl(snapshot);
  const cardRef = useRef<View>(null);

  function shareImage(): void {
    if (cardRef.current)
      sharing
        .shareViewAsImage(cardRef.current)
        .catch(() => showToast('Could not create the image. Share the link instead.'));
  }

  function copyLink(): void {
    if (!url) return;
    sharing.copyText(url).then(
      () => showToast('Link copied'),
      () => showToast('Could not copy the link. Use the QR code instead.'),
    );
  }

  return (
    <SheetLayout title="Share jetting">
      <ShareCard snapshot={snapshot} units={units} captureRef={cardRef} />
      <Row shouldWrap>
        <Button label="Share image" icon="image" shouldGrow onPress={shareImage} />
        <Button label="Copy link" icon="link" variant="secondary" shouldGrow isBusy={!url} onPress={copyLink} />
      </Row>
      <Card>
        <Row gap={SPACING.gap}>
          <QrCode url={url} />
          <Column shouldFill gap={2}>
            <Text variant="bodyStrong">Scan with any phone</Text>
            <Text variant="secondary" color="textMuted">
              Opens in the app or a browser. No sign-in, and your location is not included.
            </Text>
          </Column>
        </Row>
      </Card>
    </SheetLayout>
  );
}

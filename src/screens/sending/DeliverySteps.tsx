import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { colors, spacing } from '../../ui/tokens';
import { useTranslation } from '../../ui/useTranslation';
import { useMeshStatus } from '../shared/mesh/useMeshStatus';

interface Step {
  title: string;
  detail: string;
  /** Only a reply gives `answered`: an acknowledged message is stored, but may be unread. */
  status: 'pending' | 'reached' | 'answered';
}

function StepRow({ step: { title, detail, status }, isLast }: { step: Step; isLast: boolean }): ReactNode {
  const { accentColor } = useTheme();
  const markerStyles = {
    pending: styles.pendingMarker,
    reached: { borderColor: accentColor },
    answered: { borderColor: accentColor, backgroundColor: accentColor },
  };
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View style={[styles.marker, markerStyles[status]]}>
          {status === 'reached' && <View style={[styles.dot, { backgroundColor: accentColor }]} />}
          {status === 'answered' && <Icon icon={Check} size="small" tone="onFill" />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text weight="bold">{title}</Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </View>
    </Row>
  );
}

interface Props {
  acknowledgedPeerCount: number;
  /** Null for a message that gets no replies on this phone. */
  replyCount: number | null;
}

export function DeliverySteps({ acknowledgedPeerCount, replyCount }: Props): ReactNode {
  const { t } = useTranslation();
  const mesh = useMeshStatus();
  const isStored = acknowledgedPeerCount > 0;

  const steps: Step[] = [
    {
      title: t(mesh.isRunning ? 'send.steps.broadcasting' : 'send.steps.waitingForMesh'),
      detail: mesh.status === 'searching' ? mesh.body : mesh.title,
      status: mesh.isRunning ? 'reached' : 'pending',
    },
    {
      title: isStored ? t('send.steps.stored', { count: acknowledgedPeerCount }) : t('send.steps.notStored'),
      detail: t(isStored ? 'send.steps.storedDetail' : 'send.steps.notStoredDetail'),
      status: isStored ? 'reached' : 'pending',
    },
  ];
  if (replyCount !== null) {
    steps.push({
      title: replyCount > 0 ? t('send.steps.replied', { count: replyCount }) : t('send.steps.noReply'),
      detail: t('send.steps.keepSignalling'),
      status: replyCount > 0 ? 'answered' : 'pending',
    });
  }

  return (
    <Card>
      <Column>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </Card>
  );
}

const MARKER_SIZE = 28;

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: MARKER_SIZE / 2,
  },
  dot: { width: spacing.md, height: spacing.md, borderRadius: spacing.md / 2 },
  pendingMarker: { borderStyle: 'dashed', borderColor: colors.outline },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
});

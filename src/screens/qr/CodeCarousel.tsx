import type { ReactNode } from 'react';
import type { QrCode } from '../../core/qr/qrCode';
import { joinDetails } from '../../i18n/joinDetails';
import { Deferred } from '../../ui/Deferred';
import { Column } from '../../ui/layout';
import { useTranslation } from '../../ui/useTranslation';
import { QrCodeImage } from '../shared/message/QrCodeImage';
import { PartIndicator } from './PartIndicator';
import { useCarouselStep } from './useCarouselStep';

interface Props {
  codes: readonly QrCode[];
  size: number;
  /** The accessibility label of the codes. */
  text: string;
}

export function CodeCarousel({ codes, size, text }: Props): ReactNode {
  const { t } = useTranslation();
  const partCount = codes.length;
  const step = useCarouselStep(partCount);
  const partIndex = step % partCount;
  const getPartLabel = (index: number): string => t('qr.part', { partNumber: index + 1, partCount });
  // A part mounts when it is first shown, so that the first one appears before the others are encoded.
  const mountedCodes = codes.slice(0, step + 1);

  return (
    <Column gap="md">
      <Column align="center">
        {mountedCodes.map((code, index) => (
          <QrCodeImage
            key={index}
            code={code}
            size={size}
            label={joinDetails(t('qr.codeLabel', { text }), partCount > 1 && getPartLabel(index))}
            isVisible={index === partIndex}
          />
        ))}
      </Column>
      {partCount > 1 && (
        <Deferred>
          <PartIndicator
            key={step}
            partIndex={partIndex}
            partCount={partCount}
            label={getPartLabel(partIndex)}
          />
        </Deferred>
      )}
    </Column>
  );
}

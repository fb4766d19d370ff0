import type { ReactNode } from 'react';
import { countCodePoints } from '../../../core/message/text';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { TextVariant } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';

const MAX_LARGE_HEADLINE_LENGTH = 15;
const MAX_HEADLINE_LENGTH = 40;

function getTextVariant(text: string): TextVariant {
  const length = countCodePoints(text);
  if (length <= MAX_LARGE_HEADLINE_LENGTH) return 'largeHeadline';
  return length <= MAX_HEADLINE_LENGTH ? 'headline' : 'title';
}

interface Props {
  text: string;
  detail: string;
  align?: 'center';
  maxLineCount?: number;
}

/** A message's text, as large as its length allows. */
export function MessageHeading({ text, detail, align, maxLineCount }: Props): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Column gap="xs">
      <Text variant={getTextVariant(text)} align={align} maxLineCount={maxLineCount} isHeading>
        {text}
      </Text>
      <Text variant={isCompact ? 'detail' : 'body'} tone="secondary" align={align}>
        {detail}
      </Text>
    </Column>
  );
}

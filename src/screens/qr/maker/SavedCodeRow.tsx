import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import type { SavedQrCode } from '../../../core/qr/maker';
import { Chevron } from '../../../ui/Chevron';
import { RowContent } from '../../../ui/RowContent';
import { SwipeableRow } from '../../../ui/SwipeableRow';
import { useFormatter } from '../../shared/useFormatter';
import { showSavedCode } from './showSavedCode';
import { useDeleteCode } from './useDeleteCode';

export function SavedCodeRow({ code }: { code: SavedQrCode }): ReactNode {
  const deleteCode = useDeleteCode();
  const createdAt = useFormatter().formatDateTime(code.createdAt);
  return (
    <SwipeableRow
      itemId={code.id}
      label={[code.text, createdAt]}
      onPress={() => showSavedCode(code.id)}
      onDelete={() => deleteCode(code)}
    >
      <RowContent
        icon={QrCode}
        title={code.text}
        maxTitleLineCount={2}
        detail={createdAt}
        trailing={<Chevron />}
      />
    </SwipeableRow>
  );
}

import {Text} from '../Text';
import {Sheet} from './Sheet';
import {SheetButtons} from './SheetButtons';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called before onConfirm. */
  onClose: () => void;
}

/** Only for what cannot be undone or what changes the stage. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  function confirmAction() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SheetButtons
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={confirmAction}
          onCancel={onClose}
        />
      }>
      <Text variant="paragraph" color="textMuted">
        {message}
      </Text>
    </Sheet>
  );
}

import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../helpers/messages';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from './Sheet';

interface FilterSheetProps extends PropsWithChildren {
  title: string;
  onClear: () => void;
  onClose: () => void;
}

/** A sheet of filter controls that apply as they change. */
export function FilterSheet({onClear, ...sheetProps}: FilterSheetProps) {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            label={formatMessage(commonMessages.clearFilters)}
            onPress={onClear}
          />
          <Button
            variant="primary"
            label={formatMessage(commonMessages.done)}
            onPress={sheetProps.onClose}
          />
        </ButtonRow>
      }
    />
  );
}

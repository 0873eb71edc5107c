import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {BulkEditSheet, type BulkEditStep} from './BulkEditSheet';
import {messages} from './messages';
import type {PatchListProps} from './PatchList';

export function SelectionBar({listing, selection}: PatchListProps) {
  const {formatMessage} = useIntl();
  const [step, setStep] = useState<BulkEditStep | null>(null);
  const {fixtures} = selection;
  const isEverythingSelected =
    fixtures.length > 0 && fixtures.length === listing.fixtures.length;
  return (
    <>
      <BottomBar>
        <Button
          label={formatMessage(
            isEverythingSelected ? messages.selectNone : messages.selectAll,
          )}
          onPress={() =>
            selection.selectFixtures(
              isEverythingSelected ? [] : listing.fixtures,
            )
          }
        />
        <Button
          variant="primary"
          label={formatMessage(messages.editSelected)}
          isDisabled={fixtures.length === 0}
          onPress={() => setStep('menu')}
        />
      </BottomBar>
      {step && fixtures.length > 0 && (
        <BulkEditSheet
          fixtures={fixtures}
          step={step}
          onStepChange={setStep}
          onDeleted={selection.endSelection}
        />
      )}
    </>
  );
}

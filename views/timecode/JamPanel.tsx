import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/forms/Field';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ScrollContent} from '../../components/ScrollContent';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../services/useServices';
import {LevelField, OffsetField} from './audioFields';
import {InputCard} from './InputCard';
import {JamRows} from './JamRows';
import {messages} from './messages';
import {NoticeBanner} from './NoticeBanner';
import {ReadoutCard} from './ReadoutCard';
import {useSession, useSessionValue} from './sessionContext';
import {useOutputGuard} from './useOutputGuard';
import {useTimecodeFields} from './useTimecodeFields';

export function JamPanel() {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const session = useSession();
  const {level} = useTimecodeFields();
  const jamTimeMs = useSessionValue(({localClock}) => localClock?.timeMs);
  const isArmed = useSessionValue(snapshot => snapshot.isJamArmed);
  const isSending = useSessionValue(snapshot => snapshot.isOutputOpen);
  const isJammed = jamTimeMs !== undefined;
  const {requestOutput, warningSheet} = useOutputGuard(() =>
    session.startOutput(),
  );

  useEffect(() => {
    if (jamTimeMs !== undefined) {
      haptics.play('success');
    }
  }, [haptics, jamTimeMs]);

  return (
    <>
      <ScrollContent isFullWidth>
        <NoticeBanner />
        <ReadoutCard mode="jam" />
        <Columns
          first={
            <>
              <InputCard />
              <JamRows />
            </>
          }
          second={
            <>
              <RowGroup>
                <SwitchRow
                  label={formatMessage(messages.sendJam)}
                  description={formatMessage(messages.sendJamDescription)}
                  value={isSending}
                  isDisabled={!isSending && (!isJammed || level.value === null)}
                  onChange={shouldSend =>
                    shouldSend ? requestOutput() : session.stopOutput()
                  }
                />
              </RowGroup>
              <FieldRow>
                <OffsetField />
                <LevelField />
              </FieldRow>
            </>
          }
        />
      </ScrollContent>
      <BottomBar>
        {isArmed ? (
          <Button
            label={formatMessage(commonMessages.cancel)}
            onPress={() => session.disarmJam()}
          />
        ) : (
          <Button
            label={formatMessage(messages.stop)}
            isDisabled={!isJammed}
            onPress={() => session.stopClock()}
          />
        )}
        <Button
          variant="primary"
          label={formatMessage(isJammed ? messages.jamAgain : messages.jamNow)}
          isBusy={isArmed}
          onPress={() => session.armJam()}
        />
      </BottomBar>
      {warningSheet}
    </>
  );
}

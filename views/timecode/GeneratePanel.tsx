import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/forms/Field';
import {ValueRow} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {formatUserBits} from '../../domain/timecode/timecodeText';
import {LevelField} from './audioFields';
import {GeneratorFields, UserBitsField} from './GeneratorFields';
import {messages} from './messages';
import {NoticeBanner} from './NoticeBanner';
import {OutputRow} from './OutputRow';
import {ReadoutCard} from './ReadoutCard';
import {useSession, useSessionValue} from './sessionContext';
import {useOutputGuard} from './useOutputGuard';
import {useTimecodeFields} from './useTimecodeFields';

export function GeneratePanel() {
  const {formatMessage} = useIntl();
  const session = useSession();
  const isSending = useSessionValue(snapshot => snapshot.isOutputOpen);
  const {generatorSettings, canGenerate} = useTimecodeFields();
  const {requestOutput, warningSheet} = useOutputGuard(
    () => generatorSettings && session.startGenerator(generatorSettings),
  );

  return (
    <>
      <ScrollContent isFullWidth>
        <NoticeBanner />
        <ReadoutCard mode="generate" />
        {isSending ? (
          <Columns
            first={
              <RowGroup>
                <ValueRow
                  label={formatMessage(messages.userBits)}
                  value={formatUserBits(generatorSettings?.userBits ?? 0)}
                />
                <OutputRow />
              </RowGroup>
            }
            second={<LevelField />}
          />
        ) : (
          <Columns
            first={<GeneratorFields />}
            second={
              <>
                <FieldRow>
                  <UserBitsField />
                  <LevelField />
                </FieldRow>
                <RowGroup>
                  <OutputRow />
                </RowGroup>
              </>
            }
          />
        )}
      </ScrollContent>
      <BottomBar>
        {isSending ? (
          <Button
            variant="danger"
            label={formatMessage(messages.stop)}
            onPress={() => session.stopClock()}
          />
        ) : (
          <Button
            variant="primary"
            label={formatMessage(messages.start)}
            isDisabled={!canGenerate}
            onPress={requestOutput}
          />
        )}
      </BottomBar>
      {warningSheet}
    </>
  );
}

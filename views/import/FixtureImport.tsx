import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {
  describeModeFootprint,
  getModeLabel,
} from '../../components/fixtures/fixtureText';
import {getFixtureRowProps} from '../../components/fixtures/getFixtureRowProps';
import {Row, ValueRow} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {LockedState} from '../../components/states/LockedState';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import type {Task} from '../../domain/tasks/Task';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {importGdtfFile} from '../../store/imports/importGdtfFile';
import {selectIsLocked} from '../../store/subscription/slice';
import {FileLoader} from './FileLoader';
import {messages} from './messages';

export function FixtureImport({file}: {file: NamedFile}) {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const load = useCallback(
    (task: Task) => dispatch(importGdtfFile(file.path, task)),
    [dispatch, file.path],
  );
  if (isLocked) {
    return <LockedImport />;
  }
  return (
    <FileLoader file={file} load={load}>
      {fixtureType => (
        <FixtureReport fileName={file.name} fixtureType={fixtureType} />
      )}
    </FileLoader>
  );
}

function LockedImport() {
  useTopBar({title: useIntl().formatMessage(messages.fixtureTitle)});
  return <LockedState />;
}

function getNotice({source, modes}: FixtureType) {
  if (source === 'placeholder') {
    return {
      tone: 'warning',
      title: messages.placeholderTitle,
      message: messages.placeholderFixture,
    } as const;
  }
  return modes.length === 0
    ? ({
        tone: 'warning',
        title: messages.noModesTitle,
        message: messages.noModes,
      } as const)
    : ({
        tone: 'success',
        title: messages.fixtureAddedTitle,
        message: messages.fixtureAdded,
      } as const);
}

function FixtureReport({
  fileName,
  fixtureType,
}: {
  fileName: string;
  fixtureType: FixtureType;
}) {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const {tone, title, message} = getNotice(fixtureType);
  useTopBar({title: formatMessage(messages.fixtureTitle), subtitle: fileName});
  return (
    <>
      <ScrollContent>
        <Banner
          tone={tone}
          title={formatMessage(title)}
          message={formatMessage(message)}
        />
        <RowGroup>
          <Row {...getFixtureRowProps(fixtureType)} />
        </RowGroup>
        {fixtureType.modes.length > 0 && (
          <Section title={formatMessage(messages.modes)}>
            <RowGroup>
              {fixtureType.modes.map((mode, index) => (
                <ValueRow
                  key={index}
                  label={getModeLabel(mode)}
                  value={describeModeFootprint(fixtureType, mode)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={closeScreen}
        />
        <Button
          variant="primary"
          label={formatMessage(messages.openFixture)}
          onPress={() =>
            replaceScreen('FixtureDetail', {fixtureTypeId: fixtureType.id})
          }
        />
      </BottomBar>
    </>
  );
}

import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {TextField} from '../../components/forms/TextField';
import {PaperworkSheet} from '../../components/patch/PaperworkSheet';
import {ScrollContent} from '../../components/ScrollContent';
import {TaskSheet} from '../../components/sheets/TaskSheet';
import {createUniqueName} from '../../domain/files/uniqueNames';
import type {ImportReport} from '../../domain/imports/ImportReport';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppSelector} from '../../store/hooks';
import {selectRecords} from '../../store/records/selectors';
import {EquipmentList} from './EquipmentList';
import {FindingList} from './FindingList';
import {messages} from './messages';
import {ShowCounts} from './ShowCounts';
import {useAddShow} from './useAddShow';

interface ShowReviewProps {
  fileName: string;
  report: ImportReport;
  onBack?: () => void;
}

/** The report on a show that has been read. Nothing is stored until the user adds it. */
export function ShowReview({fileName, report, onBack}: ShowReviewProps) {
  const {contents, patch} = report;
  const {formatMessage} = useIntl();
  const shows = useAppSelector(state => selectRecords(state, 'shows'));
  const [defaultName] = useState(() =>
    createUniqueName(contents.show.name, shows),
  );
  const [name, setName] = useState(defaultName);
  const [isExporting, setIsExporting] = useState(false);
  const {addShow, isAdded, runner} = useAddShow();
  const show = {...contents.show, name: name.trim() || defaultName};

  useTopBar({
    title: formatMessage(messages.showTitle),
    subtitle: fileName,
    onBack,
  });

  const summary = (
    <>
      <TextField
        label={formatMessage(messages.showName)}
        value={name}
        placeholder={defaultName}
        onChangeText={setName}
        hint={
          defaultName === contents.show.name
            ? undefined
            : formatMessage(messages.nameInUse, {name: contents.show.name})
        }
      />
      <ShowCounts contents={contents} patch={patch} />
      <FindingList report={report} />
    </>
  );
  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={summary}
          second={<EquipmentList usages={report.typeUsages} />}
        />
      </ScrollContent>
      <BottomBar>
        {patch.fixtures.length > 0 && (
          <Button
            label={formatMessage(messages.paperworkOnly)}
            onPress={() => setIsExporting(true)}
          />
        )}
        <Button
          variant="primary"
          label={formatMessage(messages.addToShows)}
          isBusy={isAdded}
          onPress={() => addShow({...contents, show})}
        />
      </BottomBar>
      {isExporting && (
        <PaperworkSheet
          show={show}
          patch={patch}
          getContents={() => contents}
          onClose={() => setIsExporting(false)}
        />
      )}
      <TaskSheet
        runner={runner}
        title={formatMessage(messages.adding)}
        failureTitle={formatMessage(messages.addFailed)}
      />
    </>
  );
}

import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import ImportOutlined from '@ant-design/icons-svg/es/asn/ImportOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {TaskSheet} from '../../../components/sheets/TaskSheet';
import type {Path} from '../../../domain/plot/geometry/path';
import type {SymbolTemplate} from '../../../domain/plot/symbols/SymbolTemplate';
import {readSvgPath, SvgError} from '../../../formats/svg/readSvgPath';
import {describeImportError} from '../../../helpers/describeImportError';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {usePickFiles} from '../../../helpers/usePickFiles';
import {useTask} from '../../../helpers/useTask';
import {useServices} from '../../../services/useServices';
import {CustomSymbolSheet} from './CustomSymbolSheet';
import {paletteMessages} from './messages';

export function CustomSymbolButtons({
  onCreate,
}: {
  onCreate: (template: SymbolTemplate) => void;
}) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const guard = useEntitlementGuard();
  const pickFiles = usePickFiles();
  const runner = useTask();
  const [fileName, setFileName] = useState('');
  const [draft, setDraft] = useState<{
    initialName: string;
    importedPath?: Path;
  } | null>(null);

  async function importSvg() {
    const [file] = await pickFiles();
    if (!file) {
      return;
    }
    setFileName(file.name);
    const importedPath = await runner.run(task =>
      readSvgPath(fileStore, file.path, task),
    );
    if (importedPath) {
      setDraft({initialName: file.name.replace(/\.svg$/i, ''), importedPath});
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon={EditOutlined}
          label={formatMessage(paletteMessages.draw)}
          onPress={guard(() => setDraft({initialName: ''}))}
        />
        <Button
          icon={ImportOutlined}
          label={formatMessage(paletteMessages.importSvg)}
          onPress={guard(importSvg)}
        />
      </ButtonRow>
      <TaskSheet
        runner={runner}
        title={formatMessage(paletteMessages.readingSvg)}
        failureTitle={formatMessage(paletteMessages.svgFailed, {
          name: fileName,
        })}
        describeError={error =>
          error instanceof SvgError
            ? formatMessage(paletteMessages[error.kind])
            : describeImportError(error)
        }
      />
      {draft && (
        <CustomSymbolSheet
          {...draft}
          onCreate={onCreate}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

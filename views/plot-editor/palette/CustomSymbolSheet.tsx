import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {array, object} from 'yup';
import {FieldRow} from '../../../components/forms/Field';
import {FormTextField} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {createNameSchema} from '../../../components/forms/schemas';
import {DrawListSvg} from '../../../components/plot/DrawListSvg';
import {
  createLengthSchema,
  LENGTH_INPUT_PROPS,
} from '../../../components/plot/lengthRule';
import {usePalette} from '../../../components/plot/usePalette';
import {
  createDrawList,
  createShape,
} from '../../../domain/plot/drawing/DrawList';
import {expandBounds} from '../../../domain/plot/geometry/bounds';
import {
  getPathBounds,
  joinPaths,
  mapPath,
  type Path,
} from '../../../domain/plot/geometry/path';
import {
  centerViewport,
  toOutputPoint,
} from '../../../domain/plot/geometry/viewport';
import {createCustomSymbol} from '../../../domain/plot/symbols/createCustomSymbol';
import {
  createTemplate,
  type SymbolTemplate,
} from '../../../domain/plot/symbols/SymbolTemplate';
import {
  formatLength,
  METERS_PER_FOOT,
  parseLength,
} from '../../../domain/units/length';
import {commonMessages} from '../../../helpers/messages';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {saveRecords} from '../../../store/records/thunks';
import {selectSettings} from '../../../store/settings';
import {paletteMessages} from './messages';
import {SketchField} from './SketchField';

const DEFAULT_SIZES_METERS = {meters: 0.5, feet: 2 * METERS_PER_FOOT};
const PREVIEW_AREA = {left: 0, top: 0, right: 240, bottom: 160};

interface Values {
  name: string;
  size: string;
  paths: Path[];
}

interface CustomSymbolSheetProps {
  initialName: string;
  /** Without it, the user draws the symbol. */
  importedPath?: Path;
  onCreate: (template: SymbolTemplate) => void;
  onClose: () => void;
}

function PathPreview({path}: {path: Path}) {
  const palette = usePalette('background');
  const viewport = centerViewport(
    getPathBounds(path),
    expandBounds(PREVIEW_AREA, -4),
  );
  const shape = createShape(
    'chord',
    'primary',
    mapPath(path, point => toOutputPoint(viewport, point)),
  );
  return (
    <View style={styles.preview}>
      <DrawListSvg
        drawList={createDrawList([shape])}
        palette={palette}
        area={PREVIEW_AREA}
      />
    </View>
  );
}

export function CustomSymbolSheet({
  initialName,
  importedPath,
  onCreate,
  onClose,
}: CustomSymbolSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectSettings).lengthUnit;

  function saveSymbol({name, size, paths}: Values) {
    const symbol = createCustomSymbol(
      name.trim(),
      joinPaths(paths),
      parseLength(size, unit)!,
    );
    dispatch(saveRecords({customSymbols: [symbol]}));
    onClose();
    onCreate(createTemplate(symbol.id, {customSymbols: {[symbol.id]: symbol}}));
  }

  return (
    <FormSheet<Values>
      title={formatMessage(paletteMessages.newSymbol)}
      initialValues={{
        name: initialName,
        size: formatLength(DEFAULT_SIZES_METERS[unit], unit),
        paths: importedPath ? [importedPath] : [],
      }}
      schema={object({
        name: createNameSchema(),
        size: createLengthSchema({unit}),
        paths: array().min(1, formatMessage(paletteMessages.sketchRequired)),
      })}
      onSubmit={saveSymbol}
      onClose={onClose}>
      <FieldRow>
        <FormTextField name="name" label={formatMessage(commonMessages.name)} />
        <FormTextField
          name="size"
          label={formatMessage(paletteMessages.size)}
          {...LENGTH_INPUT_PROPS}
        />
      </FieldRow>
      {importedPath ? (
        <PathPreview path={importedPath} />
      ) : (
        <SketchField name="paths" />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({preview: {alignItems: 'center'}});

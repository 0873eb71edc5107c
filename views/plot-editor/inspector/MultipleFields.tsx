import AlignCenterOutlined from '@ant-design/icons-svg/es/asn/AlignCenterOutlined';
import AlignLeftOutlined from '@ant-design/icons-svg/es/asn/AlignLeftOutlined';
import AlignRightOutlined from '@ant-design/icons-svg/es/asn/AlignRightOutlined';
import ColumnHeightOutlined from '@ant-design/icons-svg/es/asn/ColumnHeightOutlined';
import ColumnWidthOutlined from '@ant-design/icons-svg/es/asn/ColumnWidthOutlined';
import VerticalAlignBottomOutlined from '@ant-design/icons-svg/es/asn/VerticalAlignBottomOutlined';
import VerticalAlignMiddleOutlined from '@ant-design/icons-svg/es/asn/VerticalAlignMiddleOutlined';
import VerticalAlignTopOutlined from '@ant-design/icons-svg/es/asn/VerticalAlignTopOutlined';
import {useIntl} from 'react-intl';
import {ButtonRow} from '../../../components/ButtonRow';
import {Field, FieldRow} from '../../../components/forms/Field';
import {IconButton} from '../../../components/IconButton';
import {alignElements} from '../../../domain/plot/edits/alignElements';
import {isSymbol} from '../../../domain/plot/elements';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';
import {createThemedStyles} from '../../../helpers/theme';
import {CORNER_RADIUS} from '../../../helpers/tokens';
import type {EditorProps} from '../Editor';
import {inspectorMessages} from './messages';
import {
  SymbolLoadFields,
  RotationField,
  SymbolTextField,
  TemplateField,
} from './sharedSymbolFields';

const FIXTURE_FIELDS = ['label', 'color', 'circuit'] as const;

const ALIGN_BUTTONS = {
  x: [
    {mode: 'start', name: 'alignLeft', icon: AlignLeftOutlined},
    {mode: 'center', name: 'alignCenter', icon: AlignCenterOutlined},
    {mode: 'end', name: 'alignRight', icon: AlignRightOutlined},
    {mode: 'distribute', name: 'spaceAcross', icon: ColumnWidthOutlined},
  ],
  y: [
    {mode: 'start', name: 'alignTop', icon: VerticalAlignTopOutlined},
    {mode: 'center', name: 'alignMiddle', icon: VerticalAlignMiddleOutlined},
    {mode: 'end', name: 'alignBottom', icon: VerticalAlignBottomOutlined},
    {mode: 'distribute', name: 'spaceDown', icon: ColumnHeightOutlined},
  ],
} as const;

export function MultipleFields({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const symbols = editor.selection.filter(isSymbol);
  const fixtures = symbols.filter(
    symbol => getSymbolDefinition(symbol.symbolId).isFixture,
  );
  return (
    <>
      {fixtures.length > 0 && (
        <>
          <FieldRow>
            {FIXTURE_FIELDS.map(field => (
              <SymbolTextField
                key={field}
                editor={editor}
                symbols={fixtures}
                field={field}
              />
            ))}
          </FieldRow>
          <TemplateField editor={editor} symbols={fixtures} />
        </>
      )}
      <Field label={formatMessage(inspectorMessages.align)}>
        {(['x', 'y'] as const).map(axis => (
          <ButtonRow key={axis}>
            {ALIGN_BUTTONS[axis].map(({mode, name, icon}) => (
              <IconButton
                key={mode}
                icon={icon}
                label={formatMessage(inspectorMessages[name])}
                onPress={() =>
                  editor.edit(plot =>
                    alignElements(plot, editor.selectedIds, {axis, mode}),
                  )
                }
                style={styles.button}
              />
            ))}
          </ButtonRow>
        ))}
      </Field>
      {symbols.length > 0 && (
        <RotationField editor={editor} symbols={symbols} />
      )}
      {fixtures.length > 0 && (
        <SymbolLoadFields editor={editor} symbols={fixtures} />
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  button: {borderRadius: CORNER_RADIUS, backgroundColor: colors.surfaceRaised},
}));

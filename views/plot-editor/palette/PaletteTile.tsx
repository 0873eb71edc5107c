import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {CustomSymbol} from '../../../domain/plot/records';
import {commonMessages} from '../../../helpers/messages';
import {createThemedStyles} from '../../../helpers/theme';
import {useShowToast} from '../../../helpers/toast';
import {CORNER_RADIUS, spacing} from '../../../helpers/tokens';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {deleteUnusedSymbol} from '../../../store/plots/thunks';
import {selectRecord} from '../../../store/records/selectors';
import {paletteMessages} from './messages';
import type {PaletteItem} from './paletteItems';
import {SymbolThumbnail} from './SymbolThumbnail';

export function PaletteTile({
  item: {id, name, caption, template},
  onPress,
}: {
  item: PaletteItem;
  onPress: () => void;
}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const customSymbol = useAppSelector(state =>
    selectRecord(state, 'customSymbols', id),
  );

  function deleteSymbol(symbol: CustomSymbol) {
    const onUndo = dispatch(deleteUnusedSymbol(symbol));
    showToast({
      message: formatMessage(
        onUndo ? commonMessages.deleted : paletteMessages.symbolInUse,
        {name},
      ),
      onUndo,
    });
  }

  return (
    <View style={styles.cell}>
      <Touchable aria-label={name} onPress={onPress} style={styles.tile}>
        <SymbolThumbnail symbolId={template.symbolId} size={56} />
        <Text variant="caption" numberOfLines={2} style={styles.text}>
          {name}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.text}>
            {caption}
          </Text>
        ) : null}
      </Touchable>
      {customSymbol && (
        <IconButton
          icon={DeleteOutlined}
          color="textMuted"
          label={formatMessage(paletteMessages.deleteSymbol, {name})}
          onPress={() => deleteSymbol(customSymbol)}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    margin: spacing.xs,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: {maxWidth: '100%', textAlign: 'center'},
}));

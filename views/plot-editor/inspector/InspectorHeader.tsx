import DownOutlined from '@ant-design/icons-svg/es/asn/DownOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {SymbolElement} from '../../../domain/plot/elements';
import {getPowerLoad, isOverloaded} from '../../../domain/plot/loads';
import {findAttachedRun} from '../../../domain/plot/plotIndex';
import {RUN_PROFILES} from '../../../domain/plot/runProfiles';
import {createThemedStyles} from '../../../helpers/theme';
import {PILL_RADIUS, spacing} from '../../../helpers/tokens';
import {getElementSubtitle, getElementTitle} from '../describeElement';
import type {EditorProps} from '../Editor';
import {inspectorMessages} from './messages';

function SymbolBadge({
  editor: {plot, context},
  symbol,
}: EditorProps & {symbol: SymbolElement}) {
  const {formatMessage} = useIntl();
  const run = findAttachedRun(plot, symbol);
  const profile = run && RUN_PROFILES[run.profileId];
  if (symbol.supply && isOverloaded(getPowerLoad(plot, symbol, context))) {
    return (
      <Badge
        tone="warning"
        label={formatMessage(inspectorMessages.overloadBadge)}
      />
    );
  }
  return profile?.mount === 'rigging' ? (
    <Badge
      tone="success"
      label={formatMessage(
        profile.drawing === 'pipe'
          ? inspectorMessages.onPipe
          : inspectorMessages.onTruss,
      )}
    />
  ) : null;
}

interface InspectorHeaderProps extends EditorProps {
  isExpanded: boolean;
  /** Absent where the fields are always shown. */
  onToggle?: () => void;
}

export function InspectorHeader({
  editor,
  isExpanded,
  onToggle,
}: InspectorHeaderProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const {selection, scene} = editor;
  const element = selection.length === 1 ? selection[0] : undefined;
  const title = element
    ? getElementTitle(scene, element)
    : formatMessage(inspectorMessages.selectedCount, {count: selection.length});
  const subtitle = element && getElementSubtitle(scene, element);
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={onToggle ? 'rowTitle' : 'title'}
          numberOfLines={onToggle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {element?.type === 'symbol' && (
        <SymbolBadge editor={editor} symbol={element} />
      )}
      {onToggle && (
        <IconButton
          icon={isExpanded ? DownOutlined : EditOutlined}
          color="accent"
          label={formatMessage(
            isExpanded
              ? inspectorMessages.hideDetails
              : inspectorMessages.showDetails,
          )}
          onPress={onToggle}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1, gap: 2},
  toggle: {borderRadius: PILL_RADIUS, backgroundColor: colors.surfaceRaised},
}));

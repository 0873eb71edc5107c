import CompassOutlined from '@ant-design/icons-svg/es/asn/CompassOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Icon} from '../../components/icons/Icon';
import {PictureTile} from '../../components/PictureTile';
import {Text} from '../../components/Text';
import {isMediaBlock} from '../../domain/scout/blocks';
import {formatShortDate} from '../../domain/scout/dates';
import {getExcerpt} from '../../domain/scout/text/excerpt';
import {getPlainText} from '../../domain/scout/text/lines';
import {useNavigation} from '../../helpers/navigation';
import {createThemedStyles} from '../../helpers/theme';
import {CONTROL_HEIGHT, spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {selectTabContents, type ScoutMatch} from '../../store/scouts/selectors';
import {messages} from './messages';
import {Thumbnail} from './Thumbnail';
import {useScoutActions} from './useScoutActions';

function selectSummary(state: RootState, scoutId: string) {
  const media = selectTabContents(state, scoutId).flatMap(({blocks}) =>
    blocks.filter(isMediaBlock),
  );
  const photos = media.filter(block => block.kind === 'photo');
  return {
    coverPath: (photos[0] ?? media[0])?.thumbnailFilePath,
    photoCount: photos.length,
  };
}

export function ScoutTile({
  match: {scout, block},
  query,
}: {
  match: ScoutMatch;
  query: string;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  const {coverPath, photoCount} = useAppSelector(
    state => selectSummary(state, scout.id),
    shallowEqual,
  );
  const {detailsAction, exportAction, deleteAction, sheets} =
    useScoutActions(scout);
  const captionParts = [
    formatShortDate(scout.date),
    photoCount > 0 && formatMessage(messages.photoCount, {count: photoCount}),
    scout.location,
  ];

  return (
    <>
      <PictureTile
        title={scout.title}
        caption={captionParts.filter(Boolean).join(' · ')}
        actions={[exportAction, detailsAction, deleteAction]}
        onPress={() =>
          openScreen('ScoutEditor', {scoutId: scout.id, blockId: block?.id})
        }>
        {coverPath ? (
          <Thumbnail path={coverPath} />
        ) : (
          <View style={styles.placeholder}>
            <Icon icon={CompassOutlined} size={44} color="textMuted" />
          </View>
        )}
      </PictureTile>
      {block && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          style={styles.excerpt}>
          {getExcerpt(getPlainText(block), query)}
        </Text>
      )}
      {sheets}
    </>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: CONTROL_HEIGHT,
    backgroundColor: colors.surfaceRaised,
  },
  excerpt: {paddingTop: spacing.sm, paddingHorizontal: spacing.md},
}));

import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card, RowGroup} from '../../components/Card';
import {Icon} from '../../components/icons/Icon';
import {PatchBadges} from '../../components/patch/PatchBadges';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../helpers/navigation';
import {MIN_TOUCH_SIZE, spacing} from '../../helpers/tokens';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useAppSelector} from '../../store/hooks';
import {selectRecords} from '../../store/records/selectors';
import {messages} from './messages';
import {WelcomeCard} from './WelcomeCard';

export function CurrentShowCard() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {show, patch} = useCurrentPatch();
  const hasShows = useAppSelector(
    state => selectRecords(state, 'shows').length > 0,
  );

  if (!hasShows) {
    return <WelcomeCard />;
  }
  if (!show) {
    return (
      <RowGroup>
        <Row
          hasChevron
          title={formatMessage(messages.noCurrentShow)}
          subtitle={formatMessage(messages.noCurrentShowHint)}
          onPress={() => openScreen('Shows')}
        />
      </RowGroup>
    );
  }
  const openShow = () => openScreen('Show', {showId: show.id});
  return (
    // The whole card opens the show. Screen readers get the two buttons inside it.
    <Touchable accessible={false} role="none" onPress={openShow}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable onPress={openShow} style={styles.show}>
            <Text variant="caption" color="textMuted">
              {formatMessage(messages.currentShow)}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {show.name}
            </Text>
          </Touchable>
          <Touchable onPress={() => openScreen('Shows')} style={styles.link}>
            <Text variant="caption" color="textMuted">
              {formatMessage(messages.allShows)}
            </Text>
            <Icon icon={RightOutlined} size={13} color="textMuted" />
          </Touchable>
        </View>
        <PatchBadges patch={patch} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center'},
  show: {flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 2},
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
});

import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Text} from '../../../components/Text';
import type {BlockOfKind} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useColors} from '../../../helpers/theme';
import {MIN_TOUCH_SIZE, spacing} from '../../../helpers/tokens';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useObservable} from '../../../helpers/useObservable';
import {useServices} from '../../../services/useServices';
import type {BlockProps} from '../blocks/BlockHost';
import {TextCard} from '../blocks/TextCard';
import {MemoPlayerRow} from './MemoPlayerRow';
import {messages} from './messages';

type MemoCardProps = BlockProps<BlockOfKind<'memo'>>;

export function MemoCard(props: MemoCardProps) {
  return (
    <TextCard
      {...props}
      header={
        <MemoPlayerRow memo={props.block} playback={props.host.playback} />
      }
      footer={!props.isMarkingUp && <TranscriptActions {...props} />}
    />
  );
}

function TranscriptActions({block: memo, host}: MemoCardProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {links} = useServices();
  const colors = useColors();
  const guardAction = useEntitlementGuard();
  const isTranscribing = useObservable(host.transcribingIds).includes(memo.id);
  const failure = memo.transcriptionFailure;

  if (isTranscribing) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator color={colors.accent} />
        <Text color="textMuted" style={styles.progressText}>
          {formatMessage(messages.transcribing)}
        </Text>
      </View>
    );
  }
  if (memo.body.trim() !== '') {
    return (
      <Button
        label={formatMessage(messages.makeNotes)}
        onPress={guardAction(() => openScreen('ScoutNotes', {memoId: memo.id}))}
      />
    );
  }
  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          message={formatMessage(messages.failure, {
            reason: formatMessage(messages[failure]),
          })}
          action={
            failure === 'permissionDenied'
              ? {
                  label: formatMessage(messages.openSettings),
                  onPress: links.openAppSettings,
                }
              : undefined
          }
        />
      )}
      <ButtonRow>
        <Button
          label={formatMessage(
            failure ? commonMessages.retry : messages.transcribe,
          )}
          onPress={() => host.startTranscription(memo)}
        />
        <Button
          label={formatMessage(messages.typeTranscript)}
          onPress={() => host.startTyping(memo.id)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  progressText: {flex: 1},
});

import FullscreenExitOutlined from '@ant-design/icons-svg/es/asn/FullscreenExitOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Portal} from '../../components/sheets/Portal';
import {Text} from '../../components/Text';
import {ColorsContext} from '../../helpers/theme';
import {darkColors, spacing} from '../../helpers/tokens';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {messages} from './messages';
import {SessionContext, useSession} from './sessionContext';
import {StatusPill} from './StatusPill';
import {
  ONE_LINE_WIDTH_EM,
  TimecodeDigits,
  TWO_LINE_WIDTH_EM,
} from './TimecodeDigits';
import {useReadout, type Mode} from './useReadout';

/** Covers the screen instead of opening another, which would stop the audio. It is black in both themes. */
export function FullScreenReadout({
  mode,
  onClose,
}: {
  mode: Mode;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const session = useSession();
  const {status, caption, selectText} = useReadout(mode);
  const {width, height, onLayout} = useLayoutSize();
  const isPortrait = height > width;
  return (
    <Portal>
      <SessionContext value={session}>
        <ColorsContext value={darkColors}>
          <SafeAreaView style={styles.backdrop}>
            <View onLayout={onLayout} style={styles.content}>
              <StatusPill status={status} />
              {width > 0 && (
                <TimecodeDigits
                  selectText={selectText}
                  fontSize={
                    width / (isPortrait ? TWO_LINE_WIDTH_EM : ONE_LINE_WIDTH_EM)
                  }
                  isStale={status === 'lost'}
                  hasTwoLines={isPortrait}
                />
              )}
              <Text color="textMuted" style={styles.caption}>
                {caption}
              </Text>
              <IconButton
                icon={FullscreenExitOutlined}
                label={formatMessage(messages.exitFullScreen)}
                onPress={onClose}
                style={styles.exitButton}
              />
            </View>
          </SafeAreaView>
        </ColorsContext>
      </SessionContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: darkColors.bar},
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    margin: spacing.sm,
  },
  caption: {textAlign: 'center'},
  exitButton: {position: 'absolute', top: 0, right: 0},
});

import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import PaperClipOutlined from '@ant-design/icons-svg/es/asn/PaperClipOutlined';
import {View} from 'react-native';
import {Icon} from '../../../components/icons/Icon';
import {isMediaBlock} from '../../../domain/scout/blocks';
import type {ScoutBlock} from '../../../domain/scout/records';
import {createThemedStyles} from '../../../helpers/theme';
import {spacing} from '../../../helpers/tokens';
import {Thumbnail} from '../Thumbnail';

const BLOCK_ICONS = {
  text: FontSizeOutlined,
  memo: AudioOutlined,
  file: PaperClipOutlined,
  plot: GatewayOutlined,
};

export function BlockPreview({block}: {block: ScoutBlock}) {
  const styles = useThemedStyles();
  return (
    <View style={styles.preview}>
      {isMediaBlock(block) ? (
        <Thumbnail path={block.thumbnailFilePath} />
      ) : (
        <Icon icon={BLOCK_ICONS[block.kind]} color="textMuted" />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  preview: {
    width: 60,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));

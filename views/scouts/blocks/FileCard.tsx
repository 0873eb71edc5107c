import PaperClipOutlined from '@ant-design/icons-svg/es/asn/PaperClipOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {MIME_TYPES} from '../../../components/export/ExportFormat';
import {useFileDelivery} from '../../../components/export/useFileDelivery';
import {Icon} from '../../../components/icons/Icon';
import {Text} from '../../../components/Text';
import {getMimeType} from '../../../domain/files/fileKinds';
import type {BlockOfKind} from '../../../domain/scout/records';
import {formatByteSize} from '../../../helpers/formatByteSize';
import {useNavigation} from '../../../helpers/navigation';
import {spacing} from '../../../helpers/tokens';
import type {BlockProps} from './BlockHost';
import {messages} from './messages';
import {TextCard} from './TextCard';

export function FileCard(props: BlockProps<BlockOfKind<'file'>>) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const delivery = useFileDelivery();
  const file = {path: props.block.filePath, name: props.block.body};
  const mimeType = getMimeType(file.name);

  return (
    <TextCard
      {...props}
      onOpen={() =>
        mimeType === MIME_TYPES.pdf
          ? openScreen('PdfPreview', {file})
          : delivery.shareFile(file, mimeType)
      }
      footer={
        <View style={styles.details}>
          <Icon icon={PaperClipOutlined} size={16} color="data" />
          <Text variant="caption" color="textMuted">
            {`${formatMessage(messages.file)} · ${formatByteSize(props.block.sizeBytes)}`}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    pointerEvents: 'none',
  },
});

import FileSearchOutlined from '@ant-design/icons-svg/es/asn/FileSearchOutlined';
import FullscreenOutlined from '@ant-design/icons-svg/es/asn/FullscreenOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Separator} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {StateView} from '../../components/states/StateView';
import type {FileItem} from '../../domain/files/records';
import {useNavigation} from '../../helpers/navigation';
import {createThemedStyles} from '../../helpers/theme';
import {describeContent} from './describeEntry';
import {FileContent} from './FileContent';
import {messages} from './messages';

/** The tablet's second column. */
export function PreviewPane({item}: {item: FileItem | undefined}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  return (
    <View style={styles.pane}>
      {item?.filePath ? (
        <>
          <Row
            title={item.name}
            subtitle={describeContent(item)}
            accessory={
              <IconButton
                icon={FullscreenOutlined}
                label={formatMessage(messages.fullScreen)}
                onPress={() => openScreen('FileViewer', {fileItemId: item.id})}
              />
            }
          />
          <Separator />
          <FileContent key={item.id} item={item} path={item.filePath} />
        </>
      ) : (
        <StateView
          icon={FileSearchOutlined}
          iconColor="textMuted"
          title={formatMessage(messages.previewTitle)}
          message={formatMessage(messages.previewMessage)}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  pane: {
    flex: 3,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));

import FileImageOutlined from '@ant-design/icons-svg/es/asn/FileImageOutlined';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {useServices} from '../../services/useServices';

/** Fills its parent. An icon replaces a file that cannot be shown, such as one that has yet to sync. */
export function Thumbnail({path}: {path: string | null}) {
  const {fileStore} = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  if (path === null || path === failedPath) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon icon={FileImageOutlined} size={28} color="textMuted" />
      </View>
    );
  }
  return (
    <Image
      source={{uri: fileStore.getUri(path)}}
      resizeMethod="resize"
      onError={() => setFailedPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});

import LinkOutlined from '@ant-design/icons-svg/es/asn/LinkOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {RowGroup} from '../../components/Card';
import {createAppMarkSvg} from '../../components/icons/appMark';
import {Icon} from '../../components/icons/Icon';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {commonMessages} from '../../helpers/messages';
import {createThemedStyles} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useOpenUrl} from '../../helpers/useOpenUrl';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

const APP_MARK_SVG = createAppMarkSvg({inset: 16, hasBackground: true});

const CREDITS = [
  {id: 'gdtf', url: 'https://gdtf-share.com'},
  {id: 'artNet', url: 'https://art-net.org.uk'},
  {id: 'sacn', url: 'https://tsp.esta.org'},
  {id: 'icons', url: 'https://github.com/ant-design/ant-design-icons'},
  {id: 'gels', url: 'https://github.com/eosti/color-filter-sds'},
  {id: 'timeZones', url: 'https://www.openstreetmap.org/copyright'},
  {id: 'font', url: 'https://openfontlicense.org'},
  {id: 'pdfJs', url: 'https://github.com/mozilla/pdf.js'},
  {id: 'sun', url: 'https://github.com/mourner/suncalc'},
] as const;

export function About() {
  const {formatMessage} = useIntl();
  const {deviceInfo} = useServices();
  const openUrl = useOpenUrl();
  const styles = useThemedStyles();
  useTopBar({title: formatMessage(messages.title)});

  return (
    <ScrollContent>
      <View style={styles.header}>
        <View style={styles.mark}>
          <SvgXml xml={APP_MARK_SVG} width={88} height={88} />
        </View>
        <Text variant="title">{formatMessage(commonMessages.appName)}</Text>
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.version, {
            version: deviceInfo.getAppVersion(),
          })}
        </Text>
        <Text variant="paragraph" color="textMuted" style={styles.summary}>
          {formatMessage(messages.summary)}
        </Text>
      </View>
      <Section title={formatMessage(messages.credits)}>
        <RowGroup>
          {CREDITS.map(({id, url}) => (
            <Row
              key={id}
              title={formatMessage(messages[`${id}.title`])}
              subtitle={formatMessage(messages[`${id}.text`])}
              trailing={
                <Icon icon={LinkOutlined} size={16} color="textMuted" />
              }
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  header: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
  mark: {
    marginBottom: spacing.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  summary: {maxWidth: 340, marginTop: spacing.sm, textAlign: 'center'},
}));

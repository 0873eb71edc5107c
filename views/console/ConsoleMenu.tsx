import ApiOutlined from '@ant-design/icons-svg/es/asn/ApiOutlined';
import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import NumberOutlined from '@ant-design/icons-svg/es/asn/NumberOutlined';
import PercentageOutlined from '@ant-design/icons-svg/es/asn/PercentageOutlined';
import {useIntl} from 'react-intl';
import {ActionSheet} from '../../components/sheets/ActionSheet';
import {selectLevelUnit} from '../../store/console/selectors';
import {consolePreferencesChanged} from '../../store/console/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

interface ConsoleMenuProps {
  onEditSettings: () => void;
  onEditTypedFixture: () => void;
  onClose: () => void;
}

export function ConsoleMenu({
  onEditSettings,
  onEditTypedFixture,
  onClose,
}: ConsoleMenuProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isPercent = useAppSelector(selectLevelUnit) === 'percent';
  return (
    <ActionSheet
      title={formatMessage(messages.title)}
      actions={[
        {
          label: formatMessage(messages.outputSettings),
          icon: ApiOutlined,
          onPress: onEditSettings,
        },
        {
          label: formatMessage(messages.typedFixture),
          description: formatMessage(messages.typedFixtureHint),
          icon: BulbOutlined,
          onPress: onEditTypedFixture,
        },
        {
          label: formatMessage(
            isPercent ? messages.showDecimal : messages.showPercent,
          ),
          icon: isPercent ? NumberOutlined : PercentageOutlined,
          onPress: () =>
            dispatch(
              consolePreferencesChanged({
                levelUnit: isPercent ? 'decimal' : 'percent',
              }),
            ),
        },
      ]}
      onClose={onClose}
    />
  );
}

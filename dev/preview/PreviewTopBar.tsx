import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {darkColors, MIN_TOUCH_SIZE, spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import {BAR_ICONS} from '../../services/barIcons';
import {BACK_BUTTON_ID, type BarItem} from '../../services/Navigator';
import type {PreviewNavigator} from './createPreviewNavigator';

const BACK_BUTTON: BarItem = {
  id: BACK_BUTTON_ID,
  icon: 'back',
  label: 'Back',
};

interface PreviewTopBarProps {
  navigator: PreviewNavigator;
  screenId: string;
  hasBackButton: boolean;
}

export function PreviewTopBar({
  navigator,
  screenId,
  hasBackButton,
}: PreviewTopBarProps) {
  const topBar = useObservable(navigator.topBars)[screenId];
  if (topBar?.isHidden) {
    return null;
  }

  function pressButton(buttonId: string) {
    if (buttonId === BACK_BUTTON_ID && !topBar?.isBackIntercepted) {
      navigator.closeScreen(screenId);
    } else {
      navigator.pressButton({screenId, buttonId});
    }
  }

  function renderButton({id, label, icon, isDisabled}: BarItem) {
    return (
      <Touchable
        key={id}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => pressButton(id)}
        style={styles.button}>
        {icon ? (
          <Icon icon={BAR_ICONS[icon]} color="barText" />
        ) : (
          <Text variant="rowTitle" color="barText" allowFontScaling={false}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  const leftButton =
    topBar?.leftButton ?? (hasBackButton ? BACK_BUTTON : undefined);
  return (
    <View style={styles.bar}>
      {leftButton && renderButton(leftButton)}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          color="barText"
          numberOfLines={1}
          allowFontScaling={false}>
          {topBar?.title}
        </Text>
        {topBar?.subtitle ? (
          <Text
            variant="caption"
            color="barTextMuted"
            numberOfLines={1}
            allowFontScaling={false}>
            {topBar.subtitle}
          </Text>
        ) : null}
      </View>
      {topBar?.rightButtons.map(renderButton)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: darkColors.bar,
  },
  titles: {flex: 1, paddingHorizontal: spacing.md},
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});

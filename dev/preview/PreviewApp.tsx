import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {darkColors, spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import {BAR_ICONS} from '../../services/barIcons';
import type {AppDefinition} from '../../services/Navigator';
import type {PreviewNavigator, PreviewScreen} from './createPreviewNavigator';
import {PreviewTopBar} from './PreviewTopBar';

interface PreviewAppProps {
  app: AppDefinition;
  navigator: PreviewNavigator;
}

const ScreenContent = memo(
  ({app, screen}: {app: AppDefinition; screen: PreviewScreen}) =>
    app.renderScreen(screen.id, screen.route),
);

/** Draws what the native navigation draws on a phone: top bars, stacks and tabs. */
export function PreviewApp({app, navigator}: PreviewAppProps) {
  const {tabScreens, selectedTabId, stack} = useObservable(navigator.layout);
  const visibleScreenId = useObservable(navigator.visibleScreenId);
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {[...tabScreens, ...stack].map(screen => {
          const isVisible = screen.id === visibleScreenId;
          return (
            <div
              key={screen.id}
              role={isVisible ? 'main' : undefined}
              inert={!isVisible}
              style={isVisible ? SCREEN_STYLE : COVERED_SCREEN_STYLE}>
              <PreviewTopBar
                navigator={navigator}
                screenId={screen.id}
                hasBackButton={
                  stack.includes(screen) && !app.isModal(screen.route.name)
                }
              />
              <ScreenContent app={app} screen={screen} />
            </div>
          );
        })}
      </View>
      {stack.length === 0 && (
        <View role="tablist" style={styles.tabBar}>
          {app.tabs.map(tab => {
            const isSelected = tab.screenName === selectedTabId;
            const color = isSelected ? 'accentFill' : 'barTextMuted';
            return (
              <Touchable
                key={tab.screenName}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigator.selectTab(tab)}
                style={styles.tab}>
                <Icon icon={BAR_ICONS[tab.icon]} size={24} color={color} />
                <Text
                  color={color}
                  allowFontScaling={false}
                  style={styles.tabLabel}>
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const SCREEN_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
} as const;
const COVERED_SCREEN_STYLE = {...SCREEN_STYLE, visibility: 'hidden'} as const;

const styles = StyleSheet.create({
  fill: {flex: 1},
  tabBar: {flexDirection: 'row', backgroundColor: darkColors.bar},
  tab: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  tabLabel: {fontSize: 11},
});

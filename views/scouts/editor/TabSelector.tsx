import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import SunOutlined from '@ant-design/icons-svg/es/asn/SunOutlined';
import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/icons/Icon';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import type {Scout} from '../../../domain/scout/records';
import {useNavigation} from '../../../helpers/navigation';
import {createThemedStyles} from '../../../helpers/theme';
import {
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
  spacing,
} from '../../../helpers/tokens';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {useAppSelector} from '../../../store/hooks';
import {selectTabContents} from '../../../store/scouts/selectors';
import {NewTabSheet} from '../arrange/NewTabSheet';
import {messages} from './messages';

const SIDEBAR_WIDTH = 260;

interface TabSelectorProps {
  scout: Scout;
  tabId: string;
  isSidebar: boolean;
  onSelect: (tabId: string) => void;
}

type TabListProps = Omit<TabSelectorProps, 'isSidebar'> & {onAdd: () => void};

export function TabSelector({isSidebar, ...props}: TabSelectorProps) {
  const guardAction = useEntitlementGuard();
  const [isAdding, setIsAdding] = useState(false);
  const TabList = isSidebar ? TabSidebar : TabChips;
  return (
    <>
      <TabList {...props} onAdd={guardAction(() => setIsAdding(true))} />
      {isAdding && (
        <NewTabSheet
          scoutId={props.scout.id}
          onAdded={props.onSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

/** The add button stays in view however many tabs there are, and so does the selected tab. */
function TabChips({scout, tabId, onSelect, onAdd}: TabListProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const scrollRef = useRef<ScrollView>(null);
  const {width} = useWindowDimensions();

  function centerChip({nativeEvent: {layout}}: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - width) / 2 + MIN_TOUCH_SIZE),
    });
  }

  return (
    <View style={styles.chipBar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        aria-label={formatMessage(messages.tabs)}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        {scout.tabs.map(({id, name}) => (
          // A chip mounts afresh when it is selected, and so reports its layout.
          <View
            key={id === tabId ? `selected ${id}` : id}
            onLayout={id === tabId ? centerChip : undefined}>
            <Chip
              label={name}
              isSelected={id === tabId}
              onPress={() => onSelect(id)}
            />
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label={formatMessage(messages.addTab)}
        onPress={onAdd}
        style={styles.addButton}>
        <View style={styles.addChip}>
          <Icon icon={PlusOutlined} size={18} color="textMuted" />
        </View>
      </Touchable>
    </View>
  );
}

function TabSidebar({scout, tabId, onSelect, onAdd}: TabListProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  const blockCounts = useAppSelector(
    state =>
      selectTabContents(state, scout.id).map(({blocks}) => blocks.length),
    shallowEqual,
  );
  return (
    <ScrollView
      aria-label={formatMessage(messages.tabs)}
      keyboardShouldPersistTaps="handled"
      style={styles.sidebar}
      contentContainerStyle={styles.sidebarContent}>
      {scout.tabs.map(({id, name}, index) => (
        <View key={id} style={id === tabId && styles.selectedRow}>
          <Row
            title={name}
            titleColor={id === tabId ? 'accent' : 'text'}
            value={String(blockCounts[index])}
            isSelected={id === tabId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
      <Row
        title={formatMessage(messages.addTab)}
        titleColor="textMuted"
        icon={PlusOutlined}
        onPress={onAdd}
      />
      <View style={styles.sidebarFooter}>
        <Row
          title={formatMessage(messages.sun)}
          subtitle={formatMessage(messages.sunDescription)}
          icon={SunOutlined}
          iconColor="accent"
          onPress={() => openScreen('ScoutSun', {scoutId: scout.id})}
        />
      </View>
    </ScrollView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  chipBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 2,
    paddingRight: spacing.lg,
  },
  chipScroller: {flexGrow: 0},
  chips: {gap: spacing.sm, paddingLeft: spacing.lg},
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  addChip: {
    width: MIN_TOUCH_SIZE,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  sidebar: {
    width: SIDEBAR_WIDTH,
    flexGrow: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  sidebarContent: {flexGrow: 1, padding: spacing.sm},
  sidebarFooter: {marginTop: 'auto'},
  selectedRow: {borderRadius: CORNER_RADIUS, backgroundColor: colors.surface},
}));

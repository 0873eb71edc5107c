import {View} from 'react-native';
import {List} from '../../components/List';
import {UniverseMap} from '../../components/patch/UniverseMap';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles} from '../../helpers/theme';
import {CORNER_RADIUS, spacing} from '../../helpers/tokens';
import type {PatchListing} from './usePatchListing';

const OUTLINE_WIDTH = 2;

/** Every universe's map beside the table. Pressing one lists that universe. */
export function UniverseSidebar({
  listing: {patch, scope, setScope},
}: {
  listing: PatchListing;
}) {
  const styles = useThemedStyles();
  return (
    <View style={styles.sidebar}>
      <List
        data={patch.universes}
        keyExtractor={String}
        ItemSeparatorComponent={null}
        renderItem={({item: universe}) => (
          <Touchable
            aria-selected={universe === scope}
            onPress={() => setScope(universe === scope ? 'all' : universe)}
            style={[styles.map, universe === scope && styles.selectedMap]}>
            <UniverseMap patch={patch} universe={universe} />
          </Touchable>
        )}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  sidebar: {
    width: 300,
    paddingTop: spacing.md - OUTLINE_WIDTH,
    paddingHorizontal: spacing.lg - OUTLINE_WIDTH,
  },
  map: {
    marginBottom: spacing.xs,
    borderRadius: CORNER_RADIUS + OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.background,
  },
  selectedMap: {borderColor: colors.accent},
}));

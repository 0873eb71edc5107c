import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

// Sheets draw inside their screen. A native modal would cover a live screen,
// and iOS cannot present one while another is closing.

/** Sets a layer's content, or removes the layer when content is undefined. */
type SetLayer = (layerId: string, content?: ReactNode) => void;

const PortalContext = createContext<SetLayer>(() => {
  throw new Error('Portal requires a PortalHost ancestor');
});

export function PortalHost({children}: PropsWithChildren) {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());

  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers(previousLayers => {
      const nextLayers = new Map(previousLayers);
      if (content === undefined) {
        nextLayers.delete(layerId);
      } else {
        nextLayers.set(layerId, content);
      }
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      <View
        aria-hidden={layers.size > 0}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** Draws children over the whole screen. They see the app's providers, but no context from inside the screen. */
export function Portal({children}: PropsWithChildren) {
  const setLayer = useContext(PortalContext);
  const layerId = useId();
  useLayoutEffect(
    () => setLayer(layerId, children),
    [children, layerId, setLayer],
  );
  useLayoutEffect(() => () => setLayer(layerId), [layerId, setLayer]);
  return null;
}

const styles = StyleSheet.create({content: {flex: 1}});

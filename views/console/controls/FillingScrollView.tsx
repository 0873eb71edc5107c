import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, type ViewStyle} from 'react-native';

/** Stretches children to the free height, and scrolls only when they need more. */
export function FillingScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{contentStyle: ViewStyle}>) {
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

import type { ReactNode } from 'react';
import { View } from 'react-native';

const HIDE_IN_PLACE = `[style*='display: none']:has(.keeps-layout) {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * In a browser the navigator takes a covered screen out of the layout. FlashList then measures
 * every card as empty and loses its place, so a screen that holds this is only made invisible.
 */
export function KeepsLayout({ children }: { children: ReactNode }) {
  return (
    <View className="keeps-layout flex-1">
      <style href="keeps-layout" precedence="default">
        {HIDE_IN_PLACE}
      </style>
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TwoColumns } from '@/components/ui';

/** The evidence beside the facts in a wide window, and below them on a phone. */
export function CaseLayout({ facts, evidence }: { facts: ReactNode; evidence: ReactNode }) {
  return <TwoColumns narrowFirst first={facts} second={evidence} />;
}

/** A case's two decisions, for the screen's footer. Each button takes `flex-1`. */
export const Decisions = ({ children }: { children: ReactNode }) => (
  <View className="flex-row items-end gap-3 lg:w-[420px] lg:self-end">{children}</View>
);
